import { defineConnectionTest } from '@functions/connections/connectionTest'
import type { ServerArea } from '@functions/core/area'
import { requestCompletion } from './requestCompletion'
import { runAiToolHandler } from './runAiToolHandler'

const TEST_PROMPT = { instructions: 'Answer with the word OK.', data: { isConnectionTest: true } }

export const aiArea: ServerArea = {
  actionHandlers: [runAiToolHandler],
  connectionTests: [
    defineConnectionTest('ai', async (settings, server) => {
      await requestCompletion(settings, server.hostPolicy, TEST_PROMPT)
      return `The model ${settings.model} answered.`
    }),
  ],
}
