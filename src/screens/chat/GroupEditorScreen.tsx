import type { ReactElement } from 'react'
import { z } from 'zod'
import { leaveGroupChat, renameGroupChat } from '@domain/chat/conversationCommands'
import { conversationCollection, type Conversation } from '@domain/chat/records'
import { groupTitleSchema } from '@domain/chat/startCommands'
import { Avatar } from '@/components/Avatar'
import { Button } from '@/components/Button'
import { EditorScreen } from '@/components/EditorScreen'
import { TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { Section } from '@/components/Section'
import { openSection } from '@/navigation/links'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { UnsavedRecordScreen } from '@/screens/outbox/UnsavedRecordScreen'
import { confirmAction } from '@/services/notices'
import { useStaff } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'

const groupFieldsSchema = z.object({ title: groupTitleSchema })

export function GroupEditorScreen({ route }: ScreenProps<'GroupEditor'>): ReactElement {
  const { record, status } = useRecord(conversationCollection, route.params.conversationId)
  if (!record)
    return (
      <UnsavedRecordScreen recordId={route.params.conversationId} title="Group" status={status} />
    )
  return <GroupForm group={record} />
}

function GroupForm({ group }: { group: Conversation }): ReactElement {
  const navigation = useAppNavigation()
  const conversationId = group.id
  const participants = useStaff().filter(({ userId }) => group.participantIds.includes(userId))
  const draft = useDraftForm(`group/${conversationId}`, groupFieldsSchema, { title: group.title })

  const saveGroup = draft.form.handleSubmit(async ({ title }) => {
    const payload = { conversationId, title, expectedTitle: draft.initialValues.title }
    if (draft.hasDraft()) await draft.submitCommand(renameGroupChat, payload)
    navigation.goBack()
  })

  async function confirmLeave(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Leave this group?',
      message: 'You will no longer see its messages, and cannot join it again.',
      confirmLabel: 'Leave',
    })
    if (!isConfirmed) return
    await draft.submitCommand(leaveGroupChat, { conversationId })
    openSection(navigation, 'chat', 'team')
  }

  return (
    <EditorScreen title="Group" draft={draft} onSubmit={saveGroup}>
      <TextField
        control={draft.form.control}
        name="title"
        label="Group name"
        placeholder="Optional"
      />
      <Section title="People">
        <ListGroup>
          {participants.map(({ userId, displayName, email }) => (
            <ListItem
              key={userId}
              title={displayName}
              subtitle={email}
              leading={<Avatar name={displayName} />}
            />
          ))}
        </ListGroup>
      </Section>
      <Button variant="destructive" label="Leave group" onPress={confirmLeave} />
    </EditorScreen>
  )
}
