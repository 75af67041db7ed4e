import type { AppArea } from '@/navigation/area'
import { DataExportScreen } from './DataExportScreen'
import { MemberImportScreen } from './MemberImportScreen'

export type DataTransferRoutes = {
  MemberImport: undefined
  DataExport: undefined
}

export const dataTransferArea: AppArea = {
  screens: { MemberImport: MemberImportScreen, DataExport: DataExportScreen },
}
