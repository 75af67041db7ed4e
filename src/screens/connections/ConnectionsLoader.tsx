import type { ReactElement } from 'react'
import { connectionsQuery } from '@domain/connections/queries'
import type { Connection } from '@domain/connections/records'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { EmptyState } from '@/components/EmptyState'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import { useBusiness, usePermission } from '@/store/hooks/useBusiness'
import { useRecordList } from '@/store/hooks/useRecordList'

interface ConnectionsLoaderProps {
  title: string
  children: (connections: ReadonlyMap<ConnectionKind, Connection>) => ReactElement
}

/** Renders a screen from the business's connections, or the reason why they are not available. */
export function ConnectionsLoader({ title, children }: ConnectionsLoaderProps): ReactElement {
  const canManage = usePermission('manageConnections')
  const query = connectionsQuery({ businessId: useBusiness().id })
  const { records, status } = useRecordList(query, { isEnabled: canManage })
  if (!canManage) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="lock-closed-outline"
          title="Only the owner manages connections"
          explanation="Ask the owner of the business to set this up."
        />
      </Screen>
    )
  }
  if (status !== 'ready') return <RecordUnavailableScreen title={title} status={status} />
  return children(new Map(records.map((connection) => [connection.kind, connection])))
}
