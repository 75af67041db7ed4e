import { useContext, type ReactElement } from 'react'
import { formatCount } from '@domain/core/values/text'
import { ListGroup } from '@/components/ListGroup'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import type { ScreenProps } from '@/navigation/routes'
import { useConfirmedSignOut } from '@/screens/accounts/useConfirmedSignOut'
import { openLink } from '@/screens/mail/openLink'
import { readLegalUrls } from '@/services/legalUrls'
import { BusinessContext } from '@/store/hooks/useBusiness'
import { useOutboxEntries } from '@/store/hooks/useSession'
import { BusinessExitItem } from './BusinessExitItem'
import { BusinessSettings } from './BusinessSettings'
import { ProfileCard } from './ProfileCard'
import { SettingsItem } from './SettingsItem'

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const hasOpenBusiness = useContext(BusinessContext) !== null
  const unsentCount = useOutboxEntries().length
  const signOut = useConfirmedSignOut()
  const { privacyPolicyUrl } = readLegalUrls()
  return (
    <Screen title="Settings">
      <ScrollContent>
        <ProfileCard />
        {hasOpenBusiness && <BusinessSettings />}
        <Section title="Account">
          <ListGroup>
            <SettingsItem
              title="Change password"
              icon="lock-closed-outline"
              onPress={() => navigation.navigate('PasswordChange')}
            />
            <SettingsItem
              title="Unsent changes"
              subtitle={unsentCount > 0 ? formatCount(unsentCount, 'change') : undefined}
              icon="sync-outline"
              onPress={() => navigation.navigate('UnsentChanges')}
            />
            <SettingsItem
              title="Sign out other devices"
              icon="phone-portrait-outline"
              onPress={() => navigation.navigate('OtherDevices')}
            />
            {privacyPolicyUrl && (
              <SettingsItem
                title="Privacy policy"
                icon="shield-checkmark-outline"
                onPress={() => openLink(privacyPolicyUrl)}
              />
            )}
            <SettingsItem title="Sign out" icon="log-out-outline" onPress={signOut} />
          </ListGroup>
        </Section>
        <ListGroup>
          {hasOpenBusiness && <BusinessExitItem />}
          <SettingsItem
            title="Delete account"
            icon="person-remove-outline"
            isDestructive
            onPress={() => navigation.navigate('AccountDeletion')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  )
}
