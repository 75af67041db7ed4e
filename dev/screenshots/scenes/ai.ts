import type { Page } from 'playwright-core'
import { openSection, pressControl, pressFirst, type Scene } from '../scene'

function openAiCenter(page: Page): Promise<void> {
  return openSection(page, 'Work', 'AI Center')
}

function createHistoryScene(name: string, rowLabel: RegExp): Scene {
  return {
    name,
    needsRecords: true,
    async open(page) {
      await openAiCenter(page)
      await pressFirst(page, rowLabel)
    },
  }
}

export const scenes: Scene[] = [
  { name: 'ai-center', open: openAiCenter },
  {
    name: 'ai-thread-picker',
    async open(page) {
      await openAiCenter(page)
      await pressControl(page, 'Summarise')
    },
  },
  createHistoryScene('ai-draft', /^Draft reply:/),
  createHistoryScene('ai-summary', /^Summarise:/),
  createHistoryScene('ai-priority', /^Suggest priority:/),
  {
    name: 'ai-digest',
    needsRecords: true,
    async open(page) {
      await openAiCenter(page)
      await pressControl(page, 'Daily digest')
      await page.getByLabel('Digest', { exact: true }).waitFor()
    },
  },
  {
    name: 'ai-tools-sheet',
    needsRecords: true,
    async open(page) {
      await openSection(page, 'Support', 'Tickets')
      await pressFirst(page, /^Ticket #/)
      await pressControl(page, 'AI tools')
    },
  },
]
