import { z } from 'zod'
import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { previousValuesSchema, requireUnchangedFields } from '@domain/core/commands/expectations'
import { parseOrRefuse } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { emailSchema } from '@domain/core/values/email'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { formatPhone } from '@domain/core/values/phone'
import { createPhoneSchema, memberBillingSchema, memberFieldsSchema } from './memberFields'
import { mergeMembers } from './mergeCommand'
import { memberCollection } from './records'
import { formatTags } from './tags'

const newMemberSchema = memberFieldsSchema.extend(memberBillingSchema.partial().shape)
const memberChangesSchema = newMemberSchema.partial()
type MemberChanges = z.infer<typeof memberChangesSchema>

function normalizePhone(phone: MemberChanges['phone'], records: ChangeSet): typeof phone {
  if (typeof phone !== 'string') return phone
  const schema = z.object({ phone: createPhoneSchema(records.getBusiness().country) })
  return parseOrRefuse(schema, { phone }).phone
}

function formatTypedText(changes: MemberChanges): string {
  const { name, email, phone, tags = [], notes, company, billingAddress, taxId } = changes
  return [name, email, phone, formatTags(tags), notes, company, billingAddress, taxId]
    .filter(Boolean)
    .join('\n')
}

export const createMember = defineCommand({
  type: 'createMember',
  permission: 'editRecords',
  payloadSchema: newMemberSchema.extend({ memberId: newIdSchema }),
  describe: (fields) => ({ title: `Add member ${fields.name}`, text: formatTypedText(fields) }),
  listTargets: ({ memberId }) => [[memberCollection, memberId]],
  listReads: (_, businessId) => [[businessCollection, businessId]],
  apply({ memberId, phone, ...fields }, { records }) {
    records.create(memberCollection, memberId, {
      ...fields,
      phone: normalizePhone(phone, records),
      lastActiveAt: records.now,
    })
  },
})

export const updateMember = defineCommand({
  type: 'updateMember',
  permission: 'editRecords',
  payloadSchema: z.object({
    memberId: idSchema,
    changes: memberChangesSchema,
    previous: previousValuesSchema,
  }),
  describe: ({ changes }) => ({ title: 'Edit member', text: formatTypedText(changes) }),
  listTargets: ({ memberId }) => [[memberCollection, memberId]],
  listReads: (_, businessId) => [[businessCollection, businessId]],
  apply({ memberId, changes, previous }, { records }) {
    const member = records.get(memberCollection, memberId)
    requireUnchangedFields(member, { changes, previous }, () => ({
      name: { label: 'Name', text: member.name },
      email: { label: 'Email', text: member.email },
      phone: { label: 'Phone', text: member.phone ? formatPhone(member.phone) : '' },
      tags: { label: 'Tags', text: formatTags(member.tags) },
      notes: { label: 'Notes', text: member.notes },
      company: { label: 'Company', text: member.company },
      billingAddress: { label: 'Billing address', text: member.billingAddress },
      taxId: { label: 'Tax ID', text: member.taxId },
    }))
    const phone = normalizePhone(changes.phone, records)
    // One of the other addresses swaps with the main one.
    const otherEmails = member.otherEmails.map((email) =>
      email === changes.email ? member.email : email,
    )
    records.update(memberCollection, memberId, { ...changes, phone, otherEmails })
  },
})

export const removeMemberEmail = defineCommand({
  type: 'removeMemberEmail',
  permission: 'editRecords',
  payloadSchema: z.object({ memberId: idSchema, email: emailSchema }),
  describe: ({ email }) => ({ title: 'Remove a member’s other address', text: email }),
  listTargets: ({ memberId }) => [[memberCollection, memberId]],
  apply({ memberId, email }, { records }) {
    const { otherEmails } = records.get(memberCollection, memberId)
    records.update(memberCollection, memberId, {
      otherEmails: otherEmails.filter((other) => other !== email),
    })
  },
})

export const deleteMember = defineCommand({
  type: 'deleteMember',
  permission: 'deleteMembers',
  payloadSchema: z.object({ memberId: idSchema }),
  describe: () => ({ title: 'Delete member' }),
  listTargets: ({ memberId }) => [[memberCollection, memberId]],
  apply({ memberId }, { records }) {
    records.delete(memberCollection, memberId)
  },
})

/** Deletes the member. The server then erases the person from every other record. */
export const eraseMember = defineCommand({
  type: 'eraseMember',
  permission: 'deleteMembers',
  payloadSchema: z.object({ memberId: idSchema }),
  describe: () => ({ title: 'Erase personal data' }),
  listTargets: ({ memberId }) => [[memberCollection, memberId]],
  apply({ memberId }, { records }) {
    // A member who is already deleted is refused, because their records would stay.
    records.delete(memberCollection, records.get(memberCollection, memberId).id)
  },
})

export const memberCommands: Command[] = [
  createMember,
  updateMember,
  removeMemberEmail,
  mergeMembers,
  deleteMember,
  eraseMember,
]
