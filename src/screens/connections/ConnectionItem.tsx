import type { ReactElement } from 'react'
import type { Connection } from '@domain/connections/records'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { Badge } from '@/components/Badge'
import { IconTile } from '@/components/IconTile'
import { ListItem } from '@/components/ListItem'
import { Text } from '@/components/Text'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useNow } from '@/store/hooks/useNow'
import { CONNECTION_KINDS } from './connectionKinds'
import { getStatusBadge } from './getStatusBadge'

interface ConnectionItemProps {
  kind: ConnectionKind
  connection: Connection | undefined
}

export function ConnectionItem({ kind, connection }: ConnectionItemProps): ReactElement {
  const navigation = useAppNavigation()
  const { label, summary, icon, tone } = CONNECTION_KINDS[kind]
  const now = useNow()
  const badge = connection && getStatusBadge(connection, now)
  return (
    <ListItem
      title={label}
      subtitle={summary}
      label={`${label}, ${badge?.label ?? 'Set up'}`}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        badge ? (
          <Badge {...badge} />
        ) : (
          <Text variant="label" color="blue">
            Set up
          </Text>
        )
      }
      onPress={() => navigation.navigate(badge ? 'ConnectionDetail' : 'ConnectionEditor', { kind })}
    />
  )
}
