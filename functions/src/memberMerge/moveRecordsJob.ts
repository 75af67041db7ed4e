import { z } from 'zod'
import { taskCollection, type Task } from '@domain/tasks/records'
import { defineJob } from '@functions/core/jobs/job'
import {
  defineMemberLink,
  MEMBER_COPIES,
  updateMemberLinks,
  type MemberLink,
} from '@functions/members/memberLinks'
import { orderSyncStateCollection, type OrderSyncState } from '@functions/orders/orderSyncState'
import { customerAccountCollection } from '@functions/storefronts/ingestMember'

const taskLink: MemberLink<Task> = {
  collection: taskCollection,
  field: 'link.id',
  getMemberId: ({ link }) => (link?.kind === 'member' ? link.id : null),
  getFields: (_, { id }) => ({ link: { kind: 'member', id } }),
}

const trashedOrderLink: MemberLink<OrderSyncState> = {
  collection: orderSyncStateCollection,
  field: 'deletion.order.memberId',
  getMemberId: ({ deletion }) => deletion?.order?.memberId,
  getFields: ({ deletion }, { id: memberId }) =>
    deletion?.order ? { deletion: { ...deletion, order: { ...deletion.order, memberId } } } : {},
}

const LINKS: MemberLink[] = [
  defineMemberLink(customerAccountCollection, () => ({})),
  ...MEMBER_COPIES,
  taskLink,
  trashedOrderLink,
]

/** Moves every record of the merged member `memberId` to the member that has replaced it. */
export const moveRecordsJob = defineJob({
  kind: 'moveMemberRecords',
  payloadSchema: z.object({ memberId: z.string() }),
  isIdempotent: true,
  run: ({ memberId }, { server, businessId }) =>
    updateMemberLinks(server.firestore, businessId, memberId, LINKS),
})
