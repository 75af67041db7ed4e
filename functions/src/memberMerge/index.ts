import { getMemberChatId } from '@domain/chat/conversationIds'
import { conversationCollection } from '@domain/chat/records'
import { mergeMembers } from '@domain/members/mergeCommand'
import { listMemberEmails, memberCollection } from '@domain/members/records'
import { createTask } from '@domain/tasks/commands'
import { taskCollection } from '@domain/tasks/records'
import { listShopperIds, shopperCollection, unsubscribeShopper } from '@functions/carts/shoppers'
import type { ServerArea } from '@functions/core/area'
import { handleCommand } from '@functions/core/commands/handlers'
import {
  loadCurrentRecord,
  redirectCollection,
  saveRedirect,
} from '@functions/core/commands/redirects'
import type { Transaction } from '@functions/core/database/Transaction'
import { CLAIM_DURATION_MS, queueJob } from '@functions/core/jobs/job'
import { claimMemberEmail } from '@functions/members/memberEmails'
import { moveRecordsJob } from './moveRecordsJob'

const mergeHandler = handleCommand(
  mergeMembers,
  async ({ memberId, targetMemberId }, { transaction }) => {
    const emails = listMemberEmails(transaction.get(memberCollection, targetMemberId))
    await Promise.all([
      ...emails.map((email) => claimMemberEmail(transaction, { id: targetMemberId, email })),
      shareOptOut(transaction, emails),
      saveRedirect(transaction, memberCollection, memberId, targetMemberId),
      saveRedirect(
        transaction,
        conversationCollection,
        getMemberChatId(memberId),
        getMemberChatId(targetMemberId),
      ),
    ])
    queueJob(transaction, moveRecordsJob, { memberId })
    // An ingestion that had already read the member can still commit a record of it.
    queueJob(transaction, moveRecordsJob, { memberId }, { delayMs: CLAIM_DURATION_MS })
  },
)

/** An opt-out from cart reminders at one address holds for all of them. */
async function shareOptOut(transaction: Transaction, emails: string[]): Promise<void> {
  const shopperIds = listShopperIds(transaction.businessId, emails)
  await transaction.loadAll(shopperIds.map((id) => [shopperCollection, id]))
  if (!shopperIds.some((id) => transaction.find(shopperCollection, id)?.isUnsubscribed)) return
  for (const shopperId of shopperIds) await unsubscribeShopper(transaction, shopperId)
}

/** A task's link need not exist, so `runCommand` does not redirect it. */
const createTaskHandler = handleCommand(createTask, async ({ taskId, link }, { transaction }) => {
  if (link?.kind !== 'member') return
  const member = await loadCurrentRecord(transaction, memberCollection, link.id)
  if (!member || member.id === link.id) return
  transaction.update(taskCollection, taskId, { link: { ...link, id: member.id } })
})

export const memberMergeArea: ServerArea = {
  collections: [redirectCollection],
  commandHandlers: [mergeHandler, createTaskHandler],
  jobs: [moveRecordsJob],
}
