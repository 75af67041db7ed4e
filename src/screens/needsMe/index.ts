import type { AppArea } from '@/navigation/area'
import { NeedsMeScreen } from './NeedsMeScreen'

export const needsMeArea: AppArea = {
  sections: [{ id: 'needsMe', label: 'Needs me', icon: 'flash-outline', component: NeedsMeScreen }],
}
