import { fillField, pressControl, type Scene } from '../scene'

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
  {
    name: 'dashboard-new-business',
    login: 'empty',
    async open(page) {
      await pressControl(page, 'Create a business')
      await fillField(
        page,
        'Business name',
        'The Northumberland Harbour Pottery and Homeware Cooperative',
      )
      await fillField(page, 'Sender address 1', 'hello@harbour.example')
      await pressControl(page, 'Create')
      await page.getByLabel('Daily revenue').waitFor()
    },
  },
]
