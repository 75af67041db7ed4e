import type { Page } from 'playwright-core'
import { openSection, pressControl, type Scene } from '../scene'

const DEAL_TITLE = 'Wedding favours for 120 guests'
const HOLD_DURATION_MS = 800

function createDealScene(name: string, interact: (page: Page) => Promise<void>): Scene {
  return {
    name,
    needsRecords: true,
    async open(page) {
      await openSection(page, 'Sales', 'Pipeline')
      await interact(page)
    },
  }
}

/** Picks a deal up and holds it just inside the right edge, so that the board scrolls slowly. */
async function startDrag(page: Page): Promise<void> {
  const { width = 0, height = 0 } = page.viewportSize() ?? {}
  await page.getByLabel(DEAL_TITLE, { exact: true }).hover()
  await page.mouse.down()
  await page.waitForTimeout(HOLD_DURATION_MS)
  await page.mouse.move(width - 48, height / 2, { steps: 10 })
}

export const scenes: Scene[] = [
  { name: 'pipeline', open: (page) => openSection(page, 'Sales', 'Pipeline') },
  createDealScene('pipeline-drag', startDrag),
  createDealScene('pipeline-move-sheet', (page) => pressControl(page, `Move ${DEAL_TITLE}`)),
  createDealScene('deal-editor', (page) => pressControl(page, /^Five-year supply/)),
]
