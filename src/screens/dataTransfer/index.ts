import type { AppArea } from '../../navigation/area'

export type DataTransferRoutes = {
  MemberImport: undefined
  DataExport: undefined
}

export const dataTransferArea: AppArea = {}
