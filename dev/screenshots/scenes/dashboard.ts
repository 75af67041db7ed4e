import type { Scene } from '../scene'

export const scenes: Scene[] = [
  { name: 'dashboard', open: (page) => page.getByLabel('Daily revenue').waitFor() },
  {
    name: 'dashboard-chart-day',
    open: (page) => page.getByLabel('Daily revenue').click({ position: { x: 180, y: 60 } }),
  },
  {
    name: 'dashboard-activity',
    open: (page) => page.getByLabel('New member').scrollIntoViewIfNeeded(),
  },
]
