import type { ReactElement } from 'react'
import { createEdit } from '@domain/core/commands/expectations'
import { ticketCollection, type Ticket } from '@domain/tickets/records'
import { ticketFieldsSchema, updateTicket } from '@domain/tickets/updateCommands'
import { EditorScreen } from '@/components/EditorScreen'
import { TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { UnsavedRecordScreen } from '@/screens/outbox/UnsavedRecordScreen'
import { useRecord } from '@/store/hooks/useRecord'
import { getTicketDraftKey } from './draftKeys'

const formSchema = ticketFieldsSchema.pick({ subject: true })

export function TicketSubjectScreen({ route }: ScreenProps<'TicketSubject'>): ReactElement {
  const { record, status } = useRecord(ticketCollection, route.params.ticketId)
  if (!record)
    return (
      <UnsavedRecordScreen recordId={route.params.ticketId} title="Edit subject" status={status} />
    )
  return <SubjectForm ticket={record} />
}

function SubjectForm({ ticket: { id, subject } }: { ticket: Ticket }): ReactElement {
  const navigation = useAppNavigation()
  const draft = useDraftForm(getTicketDraftKey(id, 'subject'), formSchema, { subject })

  const saveSubject = draft.form.handleSubmit(async (fields) => {
    const edit = createEdit(draft.initialValues, fields)
    await draft.submitCommand(updateTicket, { ticketId: id, ...edit })
    navigation.goBack()
  })

  return (
    <EditorScreen title="Edit subject" draft={draft} onSubmit={saveSubject}>
      <TextField
        control={draft.form.control}
        name="subject"
        label="Subject"
        hint="The customer sees it on your next reply."
        autoFocus
      />
    </EditorScreen>
  )
}
