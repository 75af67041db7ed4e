import { emailThreadCollection } from '@domain/inbox/records'
import { defineBackfill } from '@functions/core/jobs/backfill'
import { readThreadHistory } from '@functions/mail/readThreadHistory'

export const threadBackfill = defineBackfill({
  name: 'emailThreadProgress',
  collection: emailThreadCollection,
  async migrate(thread, transaction) {
    const history = await readThreadHistory(transaction, { kind: 'email', id: thread.id }, thread)
    return history.progress
  },
})
