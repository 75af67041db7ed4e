import { z } from 'zod'
import { defineCommand } from '@domain/core/commands/command'
import { requireExpectedValues } from '@domain/core/commands/expectations'
import { Refusal } from '@domain/core/refusal'
import { idSchema } from '@domain/core/values/ids'
import { getCustomerFields } from '@domain/members/customer'
import { memberCollection } from '@domain/members/records'
import { getAccessibleConversation } from './access'
import { conversationCollection, type Conversation } from './records'

const NO_CUSTOMER = { memberId: null, customerName: '', customerEmail: null }

/** A visitor's chat, or the SMS thread of a phone number. */
export function isLinkable({ isUnverified, phone }: Conversation): boolean {
  return isUnverified || phone !== null
}

/** Puts the conversation on a member's timeline, or with a `memberId` of null takes it off. */
export const linkConversation = defineCommand({
  type: 'linkConversation',
  permission: 'editRecords',
  payloadSchema: z.object({
    conversationId: idSchema,
    memberId: idSchema.nullable(),
    expectedMemberId: idSchema.nullish(),
  }),
  describe: ({ memberId }) => ({
    title: memberId === null ? 'Unlink a conversation' : 'Link a conversation to a member',
  }),
  listTargets: ({ conversationId, memberId }) => [
    [conversationCollection, conversationId],
    [memberCollection, memberId],
  ],
  apply(payload, { records, userId }) {
    const { conversationId, memberId } = payload
    const conversation = getAccessibleConversation(records, conversationId, userId)
    if (!isLinkable(conversation)) {
      throw new Refusal('failed-precondition', 'This conversation cannot be linked to a member.')
    }
    if (conversation.memberId !== memberId) {
      const text = conversation.memberId === null ? 'None' : 'Another member'
      requireExpectedValues(payload, 'Someone else changed this link in the meantime.', {
        expectedMemberId: { value: conversation.memberId, label: 'Member', text },
      })
    }
    const member = memberId === null ? undefined : records.get(memberCollection, memberId)
    const { phone } = conversation
    // A visitor stays unverified, and no detail of the member enters the chat.
    if (phone === null) {
      records.update(conversationCollection, conversationId, { memberId })
      return
    }
    if (member?.phone === null) records.update(memberCollection, member.id, { phone })
    records.update(conversationCollection, conversationId, {
      ...(member ? getCustomerFields(member) : NO_CUSTOMER),
      isSecondNumber: (member?.phone ?? phone) !== phone,
    })
  },
})
