import type { ReactElement } from 'react'
import { IconTile } from '@/components/IconTile'
import { ListItem } from '@/components/ListItem'
import { Text } from '@/components/Text'
import { useAppNavigation } from '@/navigation/useAppNavigation'

export function ConnectMailboxItem(): ReactElement {
  const navigation = useAppNavigation()
  return (
    <ListItem
      title="Mailbox"
      subtitle="Receive and send mail"
      label="Connect mailbox"
      leading={<IconTile icon="mail" tone="blue" />}
      trailing={
        <Text variant="label" color="blue">
          Connect
        </Text>
      }
      onPress={() => navigation.navigate('ConnectionEditor', { kind: 'imap' })}
    />
  )
}
