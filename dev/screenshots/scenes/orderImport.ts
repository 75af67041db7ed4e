import { pressControl, type Scene } from '../scene'

export const scenes: Scene[] = [
  {
    name: 'order-import',
    async open(page) {
      await pressControl(page, 'Settings')
      await pressControl(page, 'Import Shopify orders')
    },
  },
]
