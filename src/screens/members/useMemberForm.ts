import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import { createEdit, type Edit } from '@domain/core/commands/expectations'
import { normalizeEmail } from '@domain/core/values/email'
import { formatPhone } from '@domain/core/values/phone'
import {
  createPhoneSchema,
  memberBillingSchema,
  memberFieldsSchema,
} from '@domain/members/memberFields'
import {
  listMemberEmails,
  memberCollection,
  type Member,
  type MemberBilling,
  type MemberProfile,
} from '@domain/members/records'
import { formatTags, normalizeTags, tagsSchema } from '@domain/members/tags'
import { useDraftForm, type DraftForm } from '@/components/form/useDraftForm'
import { createId } from '@/services/createId'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { useSession } from '@/store/hooks/useSession'

type MemberFields = MemberProfile & MemberBilling
export type MemberFormValues = Record<keyof MemberFields, string>

export interface MemberDraft extends DraftForm<MemberFormValues, MemberFields> {
  /** For a new member it is chosen in advance, so that the saved member is not its own duplicate. */
  memberId: string
}

export function getMemberDraftKey(memberId = 'new'): string {
  return `member/${memberId}`
}

/** The form of `member`, or of a new member, which starts from `knownValues` and `searchText`. */
export function useMemberForm(
  member: Member | undefined,
  searchText = '',
  draftKey = getMemberDraftKey(),
  knownValues: Partial<MemberFormValues> = {},
): MemberDraft {
  const session = useSession()
  const { id: businessId, country } = useBusiness()
  const [newMemberId] = useState(createId)
  const memberId = member?.id ?? newMemberId

  function findDuplicate(email: string): Member | undefined {
    if (email === member?.email) return undefined
    const cachedMembers = session.getView(businessId, memberCollection).list()
    return cachedMembers.find(
      (other) => listMemberEmails(other).includes(email) && other.id !== memberId,
    )
  }

  const schema = memberFieldsSchema.extend({
    ...memberBillingSchema.shape,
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
  const values = member
    ? getMemberValues(member)
    : getNewMemberValues(searchText.trim(), knownValues)
  const draft = useDraftForm(draftKey, schema, values)

  // The listener corrects a cached duplicate that has since been deleted or given another address.
  const typedEmail = useWatch({ control: draft.form.control, name: 'email' })
  useRecord(memberCollection, findDuplicate(normalizeEmail(typedEmail))?.id)

  return { ...draft, memberId }
}

/** The edit from the values with which the form began, so that a colleague's later edit is kept. */
export function createMemberEdit(
  initialValues: MemberFormValues,
  fields: MemberFields,
): Edit<MemberFields> {
  const phone = initialValues.phone.replace(/[^+\d]/g, '') || null
  return createEdit({ ...initialValues, phone, tags: normalizeTags([initialValues.tags]) }, fields)
}

function getMemberValues(member: Member): MemberFormValues {
  const { name, email, phone, tags, notes, company, billingAddress, taxId } = member
  return {
    name,
    email,
    phone: phone ? formatPhone(phone) : '',
    tags: formatTags(tags),
    notes,
    company,
    billingAddress,
    taxId,
  }
}

function getNewMemberValues(
  searchText: string,
  knownValues: Partial<MemberFormValues>,
): MemberFormValues {
  const values = {
    name: '',
    email: '',
    phone: '',
    tags: '',
    notes: '',
    company: '',
    billingAddress: '',
    taxId: '',
    ...knownValues,
  }
  if (searchText === '') return values
  if (searchText.includes('@')) return { ...values, email: searchText }
  if (/^[\d\s()+./-]+$/.test(searchText)) return { ...values, phone: searchText }
  return { ...values, name: searchText }
}
