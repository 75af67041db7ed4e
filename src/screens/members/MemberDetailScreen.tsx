import type { ReactElement } from 'react'
import { formatBillingDetails } from '@domain/invoices/parties'
import { memberCollection } from '@domain/members/records'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { UnsentChangeNotices } from '@/screens/outbox/UnsentChangeNotices'
import { usePermission } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { MemberFigures } from './MemberFigures'
import { MemberOwnerActions } from './MemberOwnerActions'
import { MemberProfileCard } from './MemberProfileCard'
import { MemberShortcuts } from './MemberShortcuts'
import { MemberTimeline } from './MemberTimeline'

export function MemberDetailScreen({
  route,
  navigation,
}: ScreenProps<'MemberDetail'>): ReactElement {
  const { id } = route.params
  const canDelete = usePermission('deleteMembers')
  const { record: member, status } = useRecord(memberCollection, id)
  if (!member) return <RecordUnavailableScreen title="Member" status={status} />

  const textSections = [
    { title: 'Notes', text: member.notes },
    { title: 'Billing', text: formatBillingDetails(member) },
  ].filter(({ text }) => text !== '')
  const openEditor = (): void => navigation.navigate('MemberEditor', { id })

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
        {canDelete && <MemberOwnerActions member={member} />}
      </ScrollContent>
    </Screen>
  )
}
