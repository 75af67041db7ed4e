import type { ReactElement } from 'react'
import { ListGroup } from '@/components/ListGroup'
import { ListPlaceholder } from '@/components/ListPlaceholder'
import { Section } from '@/components/Section'
import { SentInviteItem } from './SentInviteItem'
import { useSentInvites } from './useInvites'

export function SentInvitesSection(): ReactElement {
  const list = useSentInvites()
  return (
    <Section title="Invites">
      {list.records.length > 0 ? (
        <ListGroup>
          {list.records.map((invite) => (
            <SentInviteItem key={invite.id} invite={invite} />
          ))}
        </ListGroup>
      ) : (
        <ListPlaceholder
          list={list}
          empty={{
            icon: 'mail-outline',
            title: 'No open invites',
            explanation: 'People you invite are listed here until they accept.',
          }}
        />
      )}
    </Section>
  )
}
