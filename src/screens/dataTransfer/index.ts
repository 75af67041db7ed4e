import type { AppArea } from '@/navigation/area'
import { DataExportScreen } from './DataExportScreen'
import { MemberImportScreen } from './MemberImportScreen'
import { MonthEndScreen } from './MonthEndScreen'
import { OrderImportScreen } from './orders/OrderImportScreen'

export type DataTransferRoutes = {
  MemberImport: undefined
  OrderImport: undefined
  DataExport: undefined
  MonthEnd: undefined
}

export const dataTransferArea: AppArea = {
  screens: {
    MemberImport: MemberImportScreen,
    OrderImport: OrderImportScreen,
    DataExport: DataExportScreen,
    MonthEnd: MonthEndScreen,
  },
}
