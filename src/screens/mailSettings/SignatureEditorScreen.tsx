import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { createEdit } from '@domain/core/commands/expectations'
import { signatureFieldsSchema, updateSignature } from '@domain/mail/commands'
import { formatSignature } from '@domain/mail/outgoingMail'
import { Card } from '@/components/Card'
import { EditorScreen } from '@/components/EditorScreen'
import { TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { useBusiness, useMembership } from '@/store/hooks/useBusiness'

export function SignatureEditorScreen({
  navigation,
}: ScreenProps<'SignatureEditor'>): ReactElement {
  const business = useBusiness()
  const draft = useDraftForm('signature', signatureFieldsSchema, { signature: business.signature })
  const { control, handleSubmit } = draft.form
  const signature = useWatch({ control, name: 'signature' }).trim()
  const preview = formatSignature({ ...business, signature }, useMembership().displayName)

  const saveSignature = handleSubmit(async (fields) => {
    await draft.submitCommand(updateSignature, createEdit(draft.initialValues, fields))
    navigation.goBack()
  })

  return (
    <EditorScreen title="Email signature" draft={draft} onSubmit={saveSignature}>
      <TextField
        control={control}
        name="signature"
        label="Signature"
        hint="Ends every ticket reply and email. {{agent}} becomes the writer’s name, and {{business}} the name of the business."
        placeholder={'{{agent}}\n{{business}}'}
        multiline
      />
      {preview !== '' && (
        <Section title="Preview">
          <Card>
            <Text>{preview}</Text>
          </Card>
        </Section>
      )}
    </EditorScreen>
  )
}
