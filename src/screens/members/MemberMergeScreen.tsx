import { useState, type ReactElement } from 'react'
import { mergeMembers } from '@domain/members/mergeCommand'
import { memberCollection, type Member } from '@domain/members/records'
import { Avatar } from '@/components/Avatar'
import { Button } from '@/components/Button'
import { PickerButton } from '@/components/form/PickerButton'
import { Icon } from '@/components/Icon'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { useDisclosure } from '@/components/useDisclosure'
import type { ScreenProps } from '@/navigation/routes'
import { confirmAction } from '@/services/notices'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useRecord } from '@/store/hooks/useRecord'
import { MemberPickerSheet } from './MemberPickerSheet'

export function MemberMergeScreen({ route, navigation }: ScreenProps<'MemberMerge'>): ReactElement {
  const { id } = route.params
  const queueCommand = useQueueCommand()
  const sheet = useDisclosure()
  const [otherId, setOtherId] = useState<string>()
  const [isOtherKept, setIsOtherKept] = useState(false)
  const { record: member, status } = useRecord(memberCollection, id)
  const { record: other } = useRecord(memberCollection, otherId === id ? undefined : otherId)
  if (!member) return <RecordUnavailableScreen title="Merge members" status={status} />
  const [source, target] = isOtherKept ? [member, other] : [other, member]

  async function confirmMerge(): Promise<void> {
    if (!source || !target) return
    const isConfirmed = await confirmAction({
      title: 'Merge these members?',
      message: `Everything of ${source.email} moves to ${target.name} (${target.email}). This cannot be undone.`,
      confirmLabel: 'Merge',
    })
    const payload = { memberId: source.id, targetMemberId: target.id }
    if (isConfirmed && (await queueCommand(mergeMembers, payload))) {
      navigation.popTo('MemberDetail', { id: target.id })
    }
  }

  function renderChoice(choice: Member): ReactElement {
    const isKept = choice === target
    return (
      <ListItem
        key={choice.id}
        role="radio"
        aria-checked={isKept}
        title={choice.name}
        subtitle={choice.email}
        leading={<Avatar name={choice.name} />}
        trailing={
          isKept ? <Icon name="radio-button-on" color="blue" /> : <Icon name="radio-button-off" />
        }
        onPress={() => setIsOtherKept(choice === other)}
      />
    )
  }

  return (
    <Screen title="Merge members">
      <ScrollContent>
        <Text color="secondary">
          If {member.name} is listed twice, merge the two into one member with both email addresses
          and all of their orders, conversations, invoices, tags and notes.
        </Text>
        <PickerButton
          label="Other member"
          icon="person-outline"
          valueText={other?.name}
          placeholder="Choose a member"
          error={otherId === id ? 'Choose a different member' : undefined}
          onPress={sheet.onOpen}
        />
        {other && (
          <Section title="Main profile">
            <ListGroup>{[member, other].map(renderChoice)}</ListGroup>
            <Text variant="caption" color="secondary">
              Its name, main address, phone number and billing details are used. The other’s details
              fill the gaps, and go into the notes where they differ.
            </Text>
          </Section>
        )}
        <Button label="Merge" icon="git-merge-outline" isDisabled={!other} onPress={confirmMerge} />
      </ScrollContent>
      <MemberPickerSheet {...sheet} onSelect={(selected) => setOtherId(selected.id)} />
    </Screen>
  )
}
