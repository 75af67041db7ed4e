import type { ReactElement } from 'react'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { ListGroup } from '@/components/ListGroup'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { ConnectionItem } from './ConnectionItem'
import { ConnectionsLoader } from './ConnectionsLoader'
import { ConnectMailboxItem } from './mailbox/ConnectMailboxItem'

const GROUPS: { title: string; kinds: ConnectionKind[] }[] = [
  { title: 'Storefront', kinds: ['shopify', 'woocommerce', 'storefront'] },
  { title: 'Mail', kinds: ['imap', 'smtp', 'email'] },
  { title: 'More', kinds: ['sms', 'ai'] },
]

export function ConnectionsScreen(): ReactElement {
  return (
    <ConnectionsLoader title="Connections">
      {(connections) => (
        <Screen title="Connections">
          <ScrollContent>
            {GROUPS.map(({ title, kinds }) => (
              <Section key={title} title={title}>
                <ListGroup>
                  {kinds.map((kind) => {
                    const connection = connections.get(kind)
                    // One flow sets up both directions.
                    if (!connection && kind === 'imap') return <ConnectMailboxItem key={kind} />
                    if (!connection && kind === 'smtp' && !connections.has('imap')) return null
                    return <ConnectionItem key={kind} kind={kind} connection={connection} />
                  })}
                </ListGroup>
              </Section>
            ))}
          </ScrollContent>
        </Screen>
      )}
    </ConnectionsLoader>
  )
}
