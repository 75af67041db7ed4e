import type { ReactElement } from 'react'
import { z } from 'zod'
import { deleteAccount } from '@domain/accounts/commands'
import type { Business } from '@domain/core/tenancy/business'
import { Avatar } from '@/components/Avatar'
import { Banner } from '@/components/Banner'
import { PasswordField } from '@/components/form/PasswordField'
import { SubmitButton } from '@/components/form/SubmitButton'
import { useAwaitedSubmit } from '@/components/form/useAwaitedSubmit'
import { useValidatedForm } from '@/components/form/useValidatedForm'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { useDependencies } from '@/dependencies'
import { useOpenBusiness } from '@/screens/businesses/useOpenBusiness'
import { confirmPassword } from '@/services/accounts'
import { showSuccess } from '@/services/notices'
import { useBusinesses } from '@/store/hooks/useBusinesses'
import { useSignedInUser } from '@/store/hooks/useSession'
import { currentPasswordSchema } from './fields'

const confirmationSchema = z.object({ password: currentPasswordSchema })

export function AccountDeletionScreen(): ReactElement {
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
  const { firebase } = useDependencies()
  const { account, session, signOut } = useSignedInUser()
  const form = useValidatedForm(confirmationSchema, { password: '' })
  const submission = useAwaitedSubmit(form, async ({ password }) => {
    await confirmPassword(firebase, password)
    await session.runAction(null, deleteAccount, {})
    await signOut()
    showSuccess('Your account has been deleted')
  })

  return (
    <>
      <Banner tone="red" icon="warning" message="This cannot be undone." />
      <Text color="secondary">
        The account {account.email} is deleted with your profile and settings. You leave every team,
        and your tickets and tasks become unassigned. What you wrote for a business stays with it.
      </Text>
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint="Enter your password to confirm."
        autoComplete="current-password"
      />
      <SubmitButton variant="destructive" label="Delete my account" submission={submission} />
    </>
  )
}
