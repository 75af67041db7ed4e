import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useDependencies } from '@/dependencies'
import { sendVerificationLink } from '@/services/accounts'
import { showSuccess, showWarning } from '@/services/notices'
import { useSignedInUser } from '@/store/hooks/useSession'
import type { EmailVerification } from './useEmailVerification'

type VerificationCardProps = Pick<EmailVerification, 'checkVerification'>

export function VerificationCard({ checkVerification }: VerificationCardProps): ReactElement {
  const { firebase } = useDependencies()
  const { email } = useSignedInUser().account

  async function reportVerification(): Promise<void> {
    if (await checkVerification()) showSuccess('Your email is verified')
    else showWarning('Your email is not verified yet. Open the link in the email first.')
  }

  async function resendLink(): Promise<void> {
    await sendVerificationLink(firebase)
    showSuccess('A new link is on its way')
  }

  return (
    <Card edge="amber">
      <Text role="heading" variant="subheading">
        Verify your email
      </Text>
      <Text color="secondary">
        Open the link we sent to {email}. Then you can join a team, and connect your mailbox and
        your shop.
      </Text>
      <Row isWrapping>
        <Button variant="secondary" label="Check again" isFlexible onPress={reportVerification} />
        <Button variant="secondary" label="Resend link" isFlexible onPress={resendLink} />
      </Row>
    </Card>
  )
}
