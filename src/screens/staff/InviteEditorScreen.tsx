import type { ReactElement } from 'react'
import { z } from 'zod'
import { emailSchema } from '@domain/core/values/email'
import { inviteStaff } from '@domain/staff/inviteCommands'
import { findInviteRefusal, findInviteSender, INVITE_LIFETIME_DAYS } from '@domain/staff/invites'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { EditorScreen } from '@/components/EditorScreen'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { createId } from '@/services/createId'
import { useBusiness, useStaff } from '@/store/hooks/useBusiness'
import { useNow } from '@/store/hooks/useNow'
import { useSentInvites } from './useInvites'

const inviteFormSchema = z.object({ email: emailSchema })

export function InviteEditorScreen({ navigation }: ScreenProps<'InviteEditor'>): ReactElement {
  const canSendMail = findInviteSender(useBusiness()) !== undefined
  const team = { staff: useStaff(), invites: useSentInvites().records }
  const now = useNow()
  const draft = useDraftForm('invite/new', inviteFormSchema, { email: '' })
  const { control, handleSubmit, setError } = draft.form

  const sendInvite = handleSubmit(async ({ email }) => {
    const refusal = findInviteRefusal(email, team, now)
    if (refusal) return setError('email', { message: refusal.message })
    await draft.submitCommand(inviteStaff, { inviteId: createId(), email })
    navigation.goBack()
  })

  return (
    <EditorScreen title="Invite someone" submitLabel="Invite" draft={draft} onSubmit={sendInvite}>
      <TextField
        {...INPUT_PRESETS.email}
        control={control}
        name="email"
        label="Email"
        hint={`They sign in with this address and accept within ${INVITE_LIFETIME_DAYS} days.`}
        icon="mail-outline"
        autoFocus
      />
      {!canSendMail && (
        <Banner
          tone="amber"
          message="Outgoing mail is not set up, so they get no email. Tell them that the invite is waiting in the app."
        />
      )}
      <Card>
        <Text variant="label">They join as an agent</Text>
        <Text color="secondary">
          Agents answer customers and work with members, orders, invoices and tasks. They cannot
          delete members or invoices, export data or change the settings of the business.
        </Text>
      </Card>
    </EditorScreen>
  )
}
