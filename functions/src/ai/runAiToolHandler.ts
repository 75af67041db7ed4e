import { randomUUID } from 'node:crypto'
import { runAiTool } from '@domain/ai/commands'
import { aiRunCollection } from '@domain/ai/records'
import { Refusal } from '@domain/core/refusal'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import { MINUTE_MS } from '@domain/core/values/time'
import { readConnectionSettings } from '@functions/connections/connectionSettings'
import { recordConnectionStatus } from '@functions/connections/recordConnectionStatus'
import { handleAction, type ActionHandlerContext } from '@functions/core/commands/handlers'
import { runTransaction } from '@functions/core/database/runTransaction'
import { consumeQuota, type Quota } from '@functions/core/limits/quota'
import { getInstructions } from './instructions'
import { parseToolOutput } from './parseToolOutput'
import { readDigestInput } from './readDigestInput'
import { readThreadInput } from './readThreadInput'
import { requestCompletion } from './requestCompletion'
import type { ToolContext } from './toolInput'

const AI_RUN_QUOTA: Quota = {
  name: 'aiRuns',
  maxCount: 30,
  windowMs: 10 * MINUTE_MS,
  message: 'You have used the AI tools 30 times in 10 minutes. Try again in a few minutes.',
}

export const runAiToolHandler = handleAction(runAiTool, async ({ tool, link }, handlerContext) => {
  const { server, businessId, caller } = handlerContext
  const settings = await readConnectionSettings(server, businessId, 'ai')
  if (!settings) {
    throw new Refusal(
      'failed-precondition',
      'AI is not connected. The owner can set it up in Settings.',
    )
  }
  const context = await startRun(handlerContext)
  const { data, ...source } = link
    ? await readThreadInput(context, tool, link)
    : await readDigestInput(context)

  const prompt = { instructions: getInstructions(tool), data }
  const output = await requestCompletion(settings, server.hostPolicy, prompt)
    .then((responseText) => parseToolOutput(tool, responseText))
    .catch(async (error: unknown) => {
      if (error instanceof Refusal) {
        await recordConnectionStatus(server, settings, error)
      }
      throw error
    })
  await recordConnectionStatus(server, settings, null)

  const fields = { tool, link, ...source, ...output, userId: caller.userId }
  return runTransaction(server.firestore, businessId, (transaction) =>
    transaction.create(aiRunCollection, randomUUID(), { ...fields, at: transaction.now }),
  )
})

/** Counts the run against the caller's quota, and loads what every tool needs. */
function startRun({
  server: { firestore },
  businessId,
  caller,
}: ActionHandlerContext): Promise<ToolContext> {
  const membershipId = getMembershipId(businessId, caller.userId)
  return runTransaction(firestore, businessId, async (transaction) => {
    const [business] = await Promise.all([
      transaction.loadBusiness(),
      transaction.load(membershipCollection, membershipId),
      consumeQuota(transaction, AI_RUN_QUOTA, caller.userId),
    ])
    return { firestore, business, membership: transaction.get(membershipCollection, membershipId) }
  })
}
