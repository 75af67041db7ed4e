import { connectionsQuery } from '@domain/connections/queries'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { hasPermission } from '@domain/core/tenancy/permissions'
import type { AppArea } from '@/navigation/area'
import { ConnectionDetailScreen } from './ConnectionDetailScreen'
import { ConnectionEditorScreen } from './ConnectionEditorScreen'
import { ConnectionsScreen } from './ConnectionsScreen'

export type ConnectionsRoutes = {
  Connections: undefined
  ConnectionDetail: { kind: ConnectionKind }
  ConnectionEditor: {
    kind: ConnectionKind
    shouldKeepSecret?: boolean
    isOutgoingOnly?: boolean
    isManual?: boolean
  }
}

export const connectionsArea: AppArea = {
  screens: { Connections: ConnectionsScreen, ConnectionDetail: ConnectionDetailScreen },
  modals: { ConnectionEditor: ConnectionEditorScreen },
  listPrefetchQueries: ({ business, membership }) =>
    hasPermission(membership.role, 'manageConnections')
      ? [connectionsQuery({ businessId: business.id })]
      : [],
}
