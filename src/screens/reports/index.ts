import type { AppArea } from '@/navigation/area'
import type { ReportRecordsParams } from './recordSelection'
import { ReportRecordsScreen } from './ReportRecordsScreen'
import { ReportsScreen } from './ReportsScreen'

export type ReportsRoutes = {
  ReportRecords: ReportRecordsParams
}

export const reportsArea: AppArea = {
  sections: [
    { id: 'reports', label: 'Reports', icon: 'bar-chart-outline', component: ReportsScreen },
  ],
  screens: { ReportRecords: ReportRecordsScreen },
}
