import type { ReactElement } from 'react'
import { formatSignature } from '@domain/mail/outgoingMail'
import { Field } from '@/components/form/Field'
import { Text } from '@/components/Text'
import { useBusiness, useMembership } from '@/store/hooks/useBusiness'

export function SignaturePreview(): ReactElement | null {
  const signature = formatSignature(useBusiness(), useMembership().displayName)
  if (signature === '') return null
  return (
    <Field label="Signature">
      <Text color="secondary">{signature}</Text>
    </Field>
  )
}
