import type { ReactElement } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { Button, type ButtonProps } from '@/components/Button'
import { ListPlaceholder } from '@/components/ListPlaceholder'
import { Screen } from '@/components/Screen'
import { Stack } from '@/components/Stack'
import { Touchable } from '@/components/Touchable'
import { useRefreshControl } from '@/components/useRefreshControl'
import type { ScreenProps } from '@/navigation/routes'
import { usePendingProfile } from '@/screens/accounts/pendingProfile'
import { useDisplayName } from '@/screens/accounts/useDisplayName'
import { useEmailVerification } from '@/screens/accounts/useEmailVerification'
import { VerificationCard } from '@/screens/accounts/VerificationCard'
import { ReceivedInviteCard } from '@/screens/staff/ReceivedInviteCard'
import { useReceivedInvites } from '@/screens/staff/useInvites'
import { useBusinesses } from '@/store/hooks/useBusinesses'
import { useIsOnline, useSignedInUser } from '@/store/hooks/useSession'
import { createMembershipsQuery } from '@/store/session/watchMemberships'
import { spacing } from '@/theme'
import { BusinessCard } from './BusinessCard'
import { useOpenBusiness } from './useOpenBusiness'

/** In screen heights. Each mounted card listens for its business's unread messages. */
const RENDER_WINDOW_SIZE = 3

export function BusinessPickerScreen({ navigation }: ScreenProps<'BusinessPicker'>): ReactElement {
  const { account, session } = useSignedInUser()
  const { businesses, isLoaded } = useBusinesses()
  const { openBusinessId, openBusiness } = useOpenBusiness()
  const displayName = useDisplayName()
  const waitingStatus = useIsOnline() ? 'loading' : 'offline'
  const { hasVerifiedToken, checkVerification } = useEmailVerification()
  const invites = useReceivedInvites(hasVerifiedToken)
  usePendingProfile()

  async function refresh(): Promise<void> {
    await session.refreshList(createMembershipsQuery(account.id))
    await checkVerification()
  }
  const refreshControl = useRefreshControl(refresh)

  const isEmpty = businesses.length === 0 && invites.length === 0
  const createAction: ButtonProps = {
    label: 'Create a business',
    icon: 'add',
    onPress: () => navigation.navigate('NewBusiness'),
  }
  const notices = account.isEmailVerified
    ? invites.map((invite) => <ReceivedInviteCard key={invite.id} invite={invite} />)
    : [<VerificationCard key="verification" checkVerification={checkVerification} />]
  const accountButton = (
    <Touchable label="Your account" onPress={() => navigation.navigate('Settings')}>
      <Avatar name={displayName ?? account.email} />
    </Touchable>
  )

  return (
    <Screen title="Your businesses" actions={openBusinessId === undefined && accountButton}>
      <FlatList
        data={businesses}
        keyExtractor={({ business }) => business.id}
        renderItem={({ item }) => (
          <BusinessCard
            access={item}
            isOpen={item.business.id === openBusinessId}
            onPress={() => openBusiness(item.business.id)}
          />
        )}
        ListHeaderComponent={notices.length > 0 ? <Stack>{notices}</Stack> : null}
        ListEmptyComponent={
          isEmpty ? (
            <ListPlaceholder
              list={{ status: isLoaded ? 'ready' : waitingStatus, refresh }}
              empty={{
                icon: 'storefront-outline',
                title: 'No business yet',
                explanation: `Create your own, or ask an owner to invite ${account.email}.`,
                action: createAction,
              }}
            />
          ) : null
        }
        ListFooterComponent={isEmpty ? null : <Button variant="secondary" {...createAction} />}
        windowSize={RENDER_WINDOW_SIZE}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
})
