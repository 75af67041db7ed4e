import type { ReactElement } from 'react'
import { ListGroup } from '../../components/ListGroup'
import { ListItem } from '../../components/ListItem'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import type { ScreenProps } from '../../navigation/routes'
import { useSignedInUser } from '../../store/hooks/useSession'

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { signOut } = useSignedInUser()
  return (
    <Screen title="Settings">
      <ScrollContent>
        <ListGroup>
          <ListItem title="Saved replies" onPress={() => navigation.navigate('SavedReplies')} />
          <ListItem
            title="Notifications"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListItem title="Invoice details" onPress={() => navigation.navigate('SellerDetails')} />
          <ListItem title="Import members" onPress={() => navigation.navigate('MemberImport')} />
          <ListItem title="Export data" onPress={() => navigation.navigate('DataExport')} />
          <ListItem title="Unsent changes" onPress={() => navigation.navigate('UnsentChanges')} />
          <ListItem title="Sign out" onPress={signOut} />
        </ListGroup>
      </ScrollContent>
    </Screen>
  )
}
