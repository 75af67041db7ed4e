import type { ReactElement } from 'react'
import { createTicket, newTicketFieldsSchema } from '@domain/tickets/commands'
import { EditorScreen } from '@/components/EditorScreen'
import { ChipsField } from '@/components/form/ChipsField'
import { SelectField } from '@/components/form/SelectField'
import { TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { useAssigneeOptions } from '@/components/useAssigneeOptions'
import type { ScreenProps } from '@/navigation/routes'
import { MemberField } from '@/screens/members/MemberField'
import { createId } from '@/services/createId'
import { useSession } from '@/store/hooks/useSession'
import { PRIORITY_OPTIONS } from './ticketBadges'

export function NewTicketScreen({ route, navigation }: ScreenProps<'NewTicket'>): ReactElement {
  const { memberId = null } = route.params
  const { userId } = useSession()
  const assigneeOptions = useAssigneeOptions()
  const draft = useDraftForm(`ticket/new/${memberId ?? ''}`, newTicketFieldsSchema, {
    memberId,
    subject: '',
    body: '',
    priority: 'normal',
    assigneeId: userId,
  })
  const { control, handleSubmit } = draft.form

  const saveTicket = handleSubmit(async (fields) => {
    const ticketId = createId()
    await draft.submitCommand(createTicket, { ...fields, ticketId, messageId: createId() })
    navigation.replace('TicketDetail', { id: ticketId })
  })

  return (
    <EditorScreen title="New ticket" submitLabel="Create" draft={draft} onSubmit={saveTicket}>
      <MemberField control={control} name="memberId" label="Member" />
      <TextField control={control} name="subject" label="Subject" autoFocus={memberId !== null} />
      <TextField
        control={control}
        name="body"
        label="Details"
        hint="Optional. Saved as an internal note, so nothing is sent to the member."
        multiline
      />
      <ChipsField control={control} name="priority" label="Priority" options={PRIORITY_OPTIONS} />
      <SelectField control={control} name="assigneeId" label="Assignee" options={assigneeOptions} />
    </EditorScreen>
  )
}
