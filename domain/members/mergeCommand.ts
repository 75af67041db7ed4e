import { z } from 'zod'
import { defineCommand } from '@domain/core/commands/command'
import { parseOrRefuse, Refusal } from '@domain/core/refusal'
import { idSchema } from '@domain/core/values/ids'
import { formatPhone } from '@domain/core/values/phone'
import { MAX_NOTES_LENGTH } from '@domain/core/values/text'
import { listMemberEmails, memberCollection, type Member } from './records'
import { tagsSchema } from './tags'

/** Below the 30 values that one Firestore filter takes. */
export const MAX_MEMBER_EMAIL_COUNT = 20

/** Removes `memberId` and adds its details to `targetMemberId`. The server moves its records. */
export const mergeMembers = defineCommand({
  type: 'mergeMembers',
  permission: 'deleteMembers',
  payloadSchema: z.object({ memberId: idSchema, targetMemberId: idSchema }),
  describe: () => ({ title: 'Merge members' }),
  listTargets: ({ memberId, targetMemberId }) => [
    [memberCollection, memberId],
    [memberCollection, targetMemberId],
  ],
  apply({ memberId, targetMemberId }, { records }) {
    if (memberId === targetMemberId) {
      throw new Refusal('invalid-argument', 'These are already the same member.')
    }
    const source = records.get(memberCollection, memberId)
    const target = records.get(memberCollection, targetMemberId)
    records.update(memberCollection, targetMemberId, combineMembers(source, target))
    records.delete(memberCollection, memberId)
  },
})

/** The values of `target` win. A different value of `source` is kept in the notes. */
function combineMembers(source: Member, target: Member): Partial<Member> {
  const otherEmails = [...target.otherEmails, ...listMemberEmails(source)]
  const noteParts = new Set([target.notes, source.notes, formatDisplacedValues(source, target)])
  const notes = [...noteParts].filter(Boolean).join('\n\n')
  if (otherEmails.length >= MAX_MEMBER_EMAIL_COUNT) {
    throw new Refusal(
      'failed-precondition',
      `A member can have at most ${MAX_MEMBER_EMAIL_COUNT} email addresses. Remove one first.`,
    )
  }
  if (notes.length > MAX_NOTES_LENGTH) {
    throw new Refusal(
      'failed-precondition',
      'Their notes are too long to combine. Shorten them first.',
    )
  }
  return {
    otherEmails,
    notes,
    name: getRealName(target) || getRealName(source) || target.name,
    phone: target.phone ?? source.phone,
    tags: parseOrRefuse(tagsSchema, [...target.tags, ...source.tags]),
    company: target.company || source.company,
    billingAddress: target.billingAddress || source.billingAddress,
    taxId: target.taxId || source.taxId,
    lastActiveAt: Math.max(source.lastActiveAt, target.lastActiveAt),
    mergedIds: [...target.mergedIds, ...source.mergedIds, source.id].slice(-MAX_MEMBER_EMAIL_COUNT),
  }
}

/** Empty for a member who is named by their address. */
function getRealName({ name, email }: Member): string {
  return name === email ? '' : name
}

function getLabelledValues(member: Member): Record<string, string> {
  return {
    'Other name': getRealName(member),
    'Other phone': member.phone ? formatPhone(member.phone) : '',
    'Other company': member.company,
    'Other billing address': member.billingAddress,
    'Other tax ID': member.taxId,
  }
}

function formatDisplacedValues(source: Member, target: Member): string {
  const keptValues = getLabelledValues(target)
  return Object.entries(getLabelledValues(source))
    .filter(([label, value]) => value && keptValues[label] && keptValues[label] !== value)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n')
}
