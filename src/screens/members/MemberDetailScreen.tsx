import type { ReactElement } from 'react'
import { formatBillingDetails } from '@domain/invoices/parties'
import { deleteMember } from '@domain/members/commands'
import { memberCollection } from '@domain/members/records'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { UnsentChangeNotices } from '@/screens/outbox/UnsentChangeNotices'
import { confirmAction } from '@/services/notices'
import { usePermission } from '@/store/hooks/useBusiness'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useRecord } from '@/store/hooks/useRecord'
import { MemberFigures } from './MemberFigures'
import { MemberProfileCard } from './MemberProfileCard'
import { MemberShortcuts } from './MemberShortcuts'
import { MemberTimeline } from './MemberTimeline'

export function MemberDetailScreen({
  route,
  navigation,
}: ScreenProps<'MemberDetail'>): ReactElement {
  const { id } = route.params
  const queueCommand = useQueueCommand()
  const canDelete = usePermission('deleteMembers')
  const { record: member, status } = useRecord(memberCollection, id)
  if (!member) return <RecordUnavailableScreen title="Member" status={status} />

  const textSections = [
    { title: 'Notes', text: member.notes },
    { title: 'Billing', text: formatBillingDetails(member) },
  ].filter(({ text }) => text !== '')
  const openEditor = (): void => navigation.navigate('MemberEditor', { id })

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this member?',
      message:
        'Their profile, notes and activity are removed for good. Their orders, invoices and conversations stay.',
      confirmLabel: 'Delete',
    })
    if (isConfirmed && (await queueCommand(deleteMember, { memberId: id }))) navigation.goBack()
  }

  return (
    <Screen
      title="Member"
      actions={<IconButton label="Edit member" icon="create-outline" onPress={openEditor} />}
    >
      <ScrollContent>
        <UnsentChangeNotices recordId={id} />
        <MemberProfileCard member={member} />
        <MemberShortcuts member={member} />
        <MemberFigures member={member} />
        {textSections.map(({ title, text }) => (
          <Section key={title} title={title}>
            <Card>
              <Text selectable>{text}</Text>
            </Card>
          </Section>
        ))}
        <Section title="Activity">
          <MemberTimeline member={member} />
        </Section>
        {canDelete && (
          <Button variant="destructive" label="Delete member" onPress={confirmDelete} />
        )}
      </ScrollContent>
    </Screen>
  )
}
