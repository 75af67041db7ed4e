import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { z } from 'zod'
import { groupTitleSchema, MAX_PARTICIPANT_COUNT } from '@domain/chat/startCommands'
import type { Membership } from '@domain/core/tenancy/membership'
import { Avatar } from '@/components/Avatar'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Field } from '@/components/form/Field'
import { TextField } from '@/components/form/TextField'
import { useValidatedForm } from '@/components/form/useValidatedForm'
import { Icon } from '@/components/Icon'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { toggleValue } from '@/components/options'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { usePermission, useStaff } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import { sizes } from '@/theme'
import { CONVERSATION_KINDS } from './conversationKinds'
import { useStartConversation } from './useStartConversation'

const teamChatSchema = z.object({
  colleagueIds: z
    .array(z.string())
    .min(1, 'Choose at least one colleague')
    .max(MAX_PARTICIPANT_COUNT - 1, `A group can have at most ${MAX_PARTICIPANT_COUNT} people`),
  title: groupTitleSchema,
})

export function TeamChatForm(): ReactElement {
  const navigation = useAppNavigation()
  const { userId } = useSession()
  const canInvite = usePermission('manageStaff')
  const colleagues = useStaff().filter((membership) => membership.userId !== userId)
  const inviteAction = { label: 'Invite a colleague', onPress: () => navigation.navigate('Staff') }
  return (
    <Screen title={CONVERSATION_KINDS.team.startLabel}>
      <ScrollContent>
        {colleagues.length > 0 ? (
          <TeamChatFields colleagues={colleagues} />
        ) : (
          <EmptyState
            icon="people-outline"
            title="Nobody else is on the team"
            explanation="You can chat with colleagues once they have joined."
            action={canInvite ? inviteAction : undefined}
          />
        )}
      </ScrollContent>
    </Screen>
  )
}

function TeamChatFields({ colleagues }: { colleagues: Membership[] }): ReactElement {
  const { openTeamChat } = useStartConversation()
  const { control, handleSubmit } = useValidatedForm(teamChatSchema, {
    colleagueIds: [],
    title: '',
  })
  const { field, fieldState } = useController({ control, name: 'colleagueIds' })

  function renderColleague({ userId, displayName, email }: Membership): ReactElement {
    const isChecked = field.value.includes(userId)
    const icon = isChecked ? 'checkmark-circle' : 'ellipse-outline'
    return (
      <ListItem
        key={userId}
        role="checkbox"
        aria-checked={isChecked}
        title={displayName}
        subtitle={email}
        leading={<Avatar name={displayName} />}
        trailing={
          <Icon name={icon} size={sizes.largeIcon} color={isChecked ? 'blue' : 'secondary'} />
        }
        onPress={() => field.onChange(toggleValue(field.value, userId))}
      />
    )
  }

  return (
    <>
      <Field
        label="Chat with"
        hint="Only you and the people you choose can read this chat."
        error={fieldState.error?.message}
      >
        <ListGroup>{colleagues.map(renderColleague)}</ListGroup>
      </Field>
      {field.value.length > 1 && (
        <TextField control={control} name="title" label="Group name" placeholder="Optional" />
      )}
      <Button
        label="Start chat"
        onPress={handleSubmit(({ colleagueIds, title }) => openTeamChat(colleagueIds, title))}
      />
    </>
  )
}
