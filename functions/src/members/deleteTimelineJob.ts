import { z } from 'zod'
import { activitiesQuery } from '@domain/members/queries'
import { activityCollection } from '@domain/members/records'
import { readPages } from '@functions/core/database/readRecords'
import { defineJob } from '@functions/core/jobs/job'

const DELETE_BATCH_SIZE = 400

export const deleteTimelineJob = defineJob({
  kind: 'deleteMemberTimeline',
  payloadSchema: z.object({ memberId: z.string() }),
  isIdempotent: true,
  async run({ memberId }, { server: { firestore }, businessId }) {
    const query = activitiesQuery({ businessId, memberId, limit: DELETE_BATCH_SIZE })
    for await (const activities of readPages(firestore, query)) {
      const batch = firestore.batch()
      for (const { id } of activities) {
        batch.delete(firestore.collection(activityCollection.name).doc(id))
      }
      await batch.commit()
    }
  },
})
