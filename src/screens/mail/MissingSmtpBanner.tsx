import type { ReactElement } from 'react'
import { hasSmtpConnection } from '@domain/mail/outgoingMail'
import { Banner } from '@/components/Banner'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness, usePermission } from '@/store/hooks/useBusiness'

/** Says that mail cannot be sent. It renders nothing once the business has an SMTP connection. */
export function MissingSmtpBanner(): ReactElement | null {
  const navigation = useAppNavigation()
  const business = useBusiness()
  const canConnect = usePermission('manageConnections')
  if (hasSmtpConnection(business)) return null

  const message = 'Outgoing mail is not set up, so nothing can be sent yet.'
  if (!canConnect) return <Banner tone="amber" message={`${message} Ask the owner to set it up.`} />
  const onPress = (): void => navigation.navigate('ConnectionEditor', { kind: 'smtp' })
  return <Banner tone="amber" message={message} action={{ label: 'Set up', onPress }} />
}
