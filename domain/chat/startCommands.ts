import { z } from 'zod'
import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { defineCommand, type CommandContext } from '@domain/core/commands/command'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { formatPhone, parsePhone } from '@domain/core/values/phone'
import { createLineSchema } from '@domain/core/values/text'
import { getCustomerFields } from '@domain/members/customer'
import { memberCollection } from '@domain/members/records'
import { listStaffReferences, requireStaff } from '@domain/staff/staffReferences'
import { requireParticipant } from './access'
import {
  getDirectChatId,
  getMemberChatId,
  getSmsThreadId,
  parseMemberId,
  parseSmsPhone,
} from './conversationIds'
import { conversationCollection, type Conversation } from './records'

export const MAX_PARTICIPANT_COUNT = 50
const MAX_TITLE_LENGTH = 80

export const groupTitleSchema = createLineSchema(MAX_TITLE_LENGTH)

export const e164Schema = z
  .string()
  .max(16)
  .refine((phone) => parsePhone(phone, null) === phone, 'Expected a phone number in E.164')

const participantIdsSchema = z
  .array(newIdSchema)
  .refine((ids) => new Set(ids).size === ids.length, 'Name each participant once')

/** What describes the other party of a conversation. */
export type ConversationDetails = Pick<Conversation, 'kind'> &
  Partial<Omit<Conversation, 'id' | 'businessId' | 'createdAt' | 'updatedAt'>>

/** Creates the conversation without messages, or updates the details of the one that exists. */
export function saveConversation(
  records: ChangeSet,
  id: string,
  details: ConversationDetails,
): Conversation {
  if (records.find(conversationCollection, id)) {
    return records.update(conversationCollection, id, details)
  }
  const emptyFields = { participantIds: [], lastMessageAt: records.now, unreadCount: 0 }
  return records.create(conversationCollection, id, { ...emptyFields, ...details })
}

function saveMemberChat(records: ChangeSet, memberId: string): void {
  const details = getCustomerFields(records.get(memberCollection, memberId))
  saveConversation(records, getMemberChatId(memberId), { kind: 'member', ...details })
}

/** Creates a deleted member chat or SMS thread again. Does nothing for any other conversation. */
export function restartConversation(records: ChangeSet, conversationId: string): void {
  if (records.find(conversationCollection, conversationId)) return
  const memberId = parseMemberId(conversationId)
  const phone = parseSmsPhone(records.businessId, conversationId)
  if (memberId) saveMemberChat(records, memberId)
  else if (phone) saveConversation(records, conversationId, { kind: 'sms', phone })
}

function getTeamDetails(
  participantIds: string[],
  { records, userId }: CommandContext,
): ConversationDetails {
  requireParticipant(participantIds, userId)
  requireStaff(records, participantIds)
  const names = participantIds.map((id) => [
    id,
    records.get(membershipCollection, getMembershipId(records.businessId, id)).displayName,
  ])
  return { kind: 'team', participantIds, participantNames: Object.fromEntries(names) }
}

export const startMemberChat = defineCommand({
  type: 'startMemberChat',
  permission: 'editRecords',
  payloadSchema: z.object({ memberId: idSchema }),
  describe: () => ({ title: 'Start a member chat' }),
  listTargets: ({ memberId }) => [[conversationCollection, getMemberChatId(memberId)]],
  listReads: ({ memberId }) => [[memberCollection, memberId]],
  apply({ memberId }, { records }) {
    saveMemberChat(records, memberId)
  },
})

export const startSmsThread = defineCommand({
  type: 'startSmsThread',
  permission: 'editRecords',
  payloadSchema: z.object({
    phone: e164Schema,
    memberId: idSchema.nullish(),
  }),
  describe: ({ phone }) => ({ title: `Start texting ${formatPhone(phone)}` }),
  listTargets: ({ phone }, businessId) => [
    [conversationCollection, getSmsThreadId(businessId, phone)],
  ],
  listReads: ({ memberId }) => [[memberCollection, memberId]],
  apply({ phone, memberId }, { records }) {
    saveConversation(records, getSmsThreadId(records.businessId, phone), {
      kind: 'sms',
      phone,
      ...(memberId && getCustomerFields(records.get(memberCollection, memberId))),
    })
  },
})

export const startDirectChat = defineCommand({
  type: 'startDirectChat',
  permission: 'editRecords',
  payloadSchema: z.object({ participantIds: participantIdsSchema.length(2) }),
  describe: () => ({ title: 'Start a team chat' }),
  listTargets: ({ participantIds }, businessId) => [
    [conversationCollection, getDirectChatId(businessId, participantIds)],
  ],
  listReads: ({ participantIds }, businessId) => listStaffReferences(businessId, participantIds),
  apply({ participantIds }, context) {
    const id = getDirectChatId(context.records.businessId, participantIds)
    saveConversation(context.records, id, getTeamDetails(participantIds, context))
  },
})

export const startGroupChat = defineCommand({
  type: 'startGroupChat',
  permission: 'editRecords',
  payloadSchema: z.object({
    conversationId: newIdSchema,
    participantIds: participantIdsSchema.min(2).max(MAX_PARTICIPANT_COUNT),
    title: groupTitleSchema.default(''),
  }),
  describe: ({ title }) => ({ title: 'Start a team chat', text: title || undefined }),
  listTargets: ({ conversationId }) => [[conversationCollection, conversationId]],
  listReads: ({ participantIds }, businessId) => listStaffReferences(businessId, participantIds),
  apply({ conversationId, participantIds, title }, context) {
    // `create` refuses an id that is taken, so nobody can join an existing group this way.
    context.records.create(conversationCollection, conversationId, {
      ...getTeamDetails(participantIds, context),
      participantIds,
      title,
      lastMessageAt: context.records.now,
      unreadCount: 0,
    })
  },
})
