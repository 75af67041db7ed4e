import type { ReactElement, ReactNode } from 'react'
import { EditorScreen } from '@/components/EditorScreen'
import { TextField } from '@/components/form/TextField'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { MissingSmtpBanner } from '@/screens/mail/MissingSmtpBanner'
import { useBusiness } from '@/store/hooks/useBusiness'
import { AddressFields } from './AddressFields'
import { createComposerValues, type ComposerDefaults } from './composerForm'
import { MessageFields } from './MessageFields'
import { SignaturePreview } from './SignaturePreview'
import { useMailForm, type SendMail } from './useMailForm'

interface MailEditorProps {
  title: string
  draftKey: string
  defaults: ComposerDefaults
  hasSubject?: boolean
  /** For the variables of saved replies. */
  customerName?: string
  notice?: ReactNode
  /** The editor closes once the promise resolves. */
  onSend: SendMail
}

/** The screen of a mail that is not written under a thread. */
export function MailEditor(props: MailEditorProps): ReactElement {
  const { draftKey, hasSubject = true, customerName = '' } = props
  const navigation = useAppNavigation()
  const [from] = useBusiness().senderAddresses
  const values = createComposerValues({ from, ...props.defaults })
  const mailForm = useMailForm(draftKey, values, { hasSubject })
  const { draft } = mailForm

  function sendMail(): Promise<void> {
    return mailForm.submitForm(async (mail, submit) => {
      await props.onSend(mail, submit)
      navigation.goBack()
    })
  }

  return (
    <EditorScreen title={props.title} submitLabel="Send" draft={draft} onSubmit={sendMail}>
      {props.notice}
      <MissingSmtpBanner />
      <AddressFields control={draft.form.control} />
      {hasSubject && <TextField control={draft.form.control} name="subject" label="Subject" />}
      <MessageFields mailForm={mailForm} customerName={customerName} />
      <SignaturePreview />
    </EditorScreen>
  )
}
