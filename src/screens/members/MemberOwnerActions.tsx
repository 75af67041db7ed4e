import type { ReactElement } from 'react'
import { deleteMember, eraseMember } from '@domain/members/commands'
import type { Member } from '@domain/members/records'
import { Banner } from '@/components/Banner'
import { IconTile } from '@/components/IconTile'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { Section } from '@/components/Section'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { TransferProgressCard } from '@/screens/dataTransfer/TransferProgressCard'
import { confirmAction } from '@/services/notices'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { usePersonalDataExport } from './usePersonalDataExport'

const DELETION_MESSAGE =
  'Their profile, notes and timeline are removed. Their orders, invoices and conversations stay, with their name and address. To remove those details too, erase their personal data instead.'

const ERASURE_MESSAGE = [
  'Their profile, tickets, emails, chats, files, carts, draft invoices and AI results are deleted, and their orders become anonymous. Revenue does not change.',
  'Issued invoices stay, with their name and address, for your tax records. Your shop and your mailbox keep their own copies.',
  'This cannot be undone.',
].join('\n\n')

interface MemberOwnerActionsProps {
  member: Member
}

export function MemberOwnerActions({ member }: MemberOwnerActionsProps): ReactElement {
  const { id: memberId, name } = member
  const navigation = useAppNavigation()
  const queueCommand = useQueueCommand()
  const { progress, errorMessage, startExport, stopTransfer } = usePersonalDataExport(member)

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this member?',
      message: DELETION_MESSAGE,
      confirmLabel: 'Delete',
    })
    if (isConfirmed && (await queueCommand(deleteMember, { memberId }))) navigation.goBack()
  }

  async function confirmErasure(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Erase the personal data of ${name}?`,
      message: ERASURE_MESSAGE,
      confirmLabel: 'Erase',
    })
    if (isConfirmed && (await queueCommand(eraseMember, { memberId }))) navigation.goBack()
  }

  return (
    <Section title="Manage">
      {errorMessage !== undefined && <Banner tone="red" message={errorMessage} />}
      {progress ? (
        <TransferProgressCard title="Exporting" progress={progress} onStop={stopTransfer} />
      ) : (
        <ListGroup>
          <ListItem
            title="Merge with another member"
            subtitle="If this person is listed twice"
            leading={<IconTile icon="git-merge-outline" tone="purple" />}
            onPress={() => navigation.navigate('MemberMerge', { id: memberId })}
          />
          <ListItem
            title="Export personal data"
            subtitle="Their records and files, with your team’s notes"
            leading={<IconTile icon="share-outline" tone="blue" />}
            trailing={null}
            onPress={() => void startExport()}
          />
          <ListItem
            title="Delete member"
            titleColor="red"
            subtitle="Orders and conversations stay"
            leading={<IconTile icon="person-remove-outline" tone="red" />}
            trailing={null}
            onPress={() => void confirmDeletion()}
          />
          <ListItem
            title="Erase personal data"
            titleColor="red"
            subtitle="Only issued invoices keep their details"
            leading={<IconTile icon="trash-outline" tone="red" />}
            trailing={null}
            onPress={() => void confirmErasure()}
          />
        </ListGroup>
      )}
    </Section>
  )
}
