import type { AppArea } from '@/navigation/area'
import { DashboardScreen } from './DashboardScreen'

export const dashboardArea: AppArea = {
  sections: [
    { id: 'dashboard', label: 'Dashboard', icon: 'grid-outline', component: DashboardScreen },
  ],
}
