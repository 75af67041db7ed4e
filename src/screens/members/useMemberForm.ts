import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import { normalizeEmail } from '@domain/core/values/email'
import { formatPhone } from '@domain/core/values/phone'
import { createPhoneSchema, memberFieldsSchema } from '@domain/members/memberFields'
import { memberCollection, type Member, type MemberProfile } from '@domain/members/records'
import { formatTags, tagsSchema } from '@domain/members/tags'
import { useDraftForm, type DraftForm } from '@/components/form/useDraftForm'
import { createId } from '@/services/createId'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { useSession } from '@/store/hooks/useSession'

type MemberFormValues = Record<keyof MemberProfile, string>

export interface MemberDraft extends DraftForm<MemberFormValues, MemberProfile> {
  /** For a new member it is chosen in advance, so that the saved member is not its own duplicate. */
  memberId: string
}

/** The form of `member`, or of a new member, which starts from `searchText`. */
export function useMemberForm(member: Member | undefined, searchText = ''): MemberDraft {
  const session = useSession()
  const { id: businessId, country } = useBusiness()
  const [memberId] = useState(() => member?.id ?? createId())

  function findDuplicate(email: string): Member | undefined {
    if (email === member?.email) return undefined
    const cachedMembers = session.getView(businessId, memberCollection).list()
    return cachedMembers.find((other) => other.email === email && other.id !== memberId)
  }

  const schema = memberFieldsSchema.extend({
    email: memberFieldsSchema.shape.email.superRefine((email, context) => {
      const duplicate = findDuplicate(email)
      if (duplicate) context.addIssue(`${duplicate.name} already has this address`)
    }),
    phone: createPhoneSchema(country),
    tags: z
      .string()
      .transform((text) => [text])
      .pipe(tagsSchema),
  })
  const values = member ? getMemberValues(member) : getNewMemberValues(searchText.trim())
  const draft = useDraftForm(`member/${member?.id ?? 'new'}`, schema, values)

  // The listener corrects a cached duplicate that has since been deleted or given another address.
  const typedEmail = useWatch({ control: draft.form.control, name: 'email' })
  useRecord(memberCollection, findDuplicate(normalizeEmail(typedEmail))?.id)

  return { ...draft, memberId }
}

function getMemberValues({ name, email, phone, tags, notes }: Member): MemberFormValues {
  return { name, email, phone: phone ? formatPhone(phone) : '', tags: formatTags(tags), notes }
}

function getNewMemberValues(searchText: string): MemberFormValues {
  const emptyValues = { name: '', email: '', phone: '', tags: '', notes: '' }
  if (searchText.includes('@')) return { ...emptyValues, email: searchText }
  if (/^[\d\s()+./-]+$/.test(searchText)) return { ...emptyValues, phone: searchText }
  return { ...emptyValues, name: searchText }
}
