import type { ConnectionKind } from '../../../domain/connections/records'
import type { AppArea } from '../../navigation/area'

export type ConnectionsRoutes = {
  Connections: undefined
  ConnectionEditor: { kind: ConnectionKind }
}

export const connectionsArea: AppArea = {}
