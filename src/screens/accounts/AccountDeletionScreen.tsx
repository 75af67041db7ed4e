import type { ReactElement } from 'react'
import { deleteAccount } from '@domain/accounts/commands'
import type { Business } from '@domain/core/tenancy/business'
import { Avatar } from '@/components/Avatar'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { useOpenBusiness } from '@/screens/businesses/useOpenBusiness'
import { openLink } from '@/screens/mail/openLink'
import { readLegalUrls } from '@/services/legalUrls'
import { showSuccess } from '@/services/notices'
import { useBusinesses } from '@/store/hooks/useBusinesses'
import { useSignedInUser } from '@/store/hooks/useSession'
import { PasswordConfirmation } from './PasswordConfirmation'

export function AccountDeletionScreen(): ReactElement {
  const { accountDeletionUrl } = readLegalUrls()
  const ownedBusinesses = useBusinesses().businesses.flatMap(({ business, membership }) =>
    membership.role === 'owner' ? [business] : [],
  )
  return (
    <Screen title="Delete account">
      <ScrollContent>
        {ownedBusinesses.length > 0 ? (
          <OwnedBusinesses businesses={ownedBusinesses} />
        ) : (
          <ConfirmationForm />
        )}
        {accountDeletionUrl && (
          <Button
            variant="plain"
            label="What happens to my data?"
            onPress={() => openLink(accountDeletionUrl)}
          />
        )}
      </ScrollContent>
    </Screen>
  )
}

function OwnedBusinesses({ businesses }: { businesses: Business[] }): ReactElement {
  const { openBusiness } = useOpenBusiness()
  return (
    <>
      <Banner tone="amber" message="You cannot delete your account while you own a business." />
      <Section title="You own">
        <ListGroup>
          {businesses.map(({ id, name }) => (
            <ListItem
              key={id}
              title={name}
              leading={<Avatar name={name} />}
              onPress={() => openBusiness(id)}
            />
          ))}
        </ListGroup>
      </Section>
      <Text color="secondary">
        Open each one and go to Settings. To keep the business running, make someone else its owner
        under Staff. Otherwise choose Delete business. Then come back here.
      </Text>
    </>
  )
}

function ConfirmationForm(): ReactElement {
  const { account, session, signOut } = useSignedInUser()

  async function deleteAndSignOut(): Promise<void> {
    await session.runAction(null, deleteAccount, {})
    await signOut()
    showSuccess('Your account has been deleted')
  }

  return (
    <>
      <Banner tone="red" icon="warning" message="This cannot be undone." />
      <Text color="secondary">
        The account {account.email} is deleted with your profile and settings. You leave every team,
        and your tickets and tasks become unassigned. What you wrote for a business stays with it.
      </Text>
      <PasswordConfirmation label="Delete my account" onConfirmed={deleteAndSignOut} />
    </>
  )
}
