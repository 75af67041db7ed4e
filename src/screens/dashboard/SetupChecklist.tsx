import type { ReactElement } from 'react'
import { DAY_MS } from '@domain/core/values/time'
import { hasSmtpConnection } from '@domain/mail/outgoingMail'
import { Icon } from '@/components/Icon'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { Section } from '@/components/Section'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { hasStorefrontConnection } from '@/screens/orders/hasStorefrontConnection'
import { useBusiness, useStaff } from '@/store/hooks/useBusiness'
import { useNow } from '@/store/hooks/useNow'

/** After this long, an owner who left a step out is taken to have no use for it. */
const SETUP_PERIOD_MS = 14 * DAY_MS

/** For the owner of a new business. It renders nothing once the three connections exist. */
export function SetupChecklist(): ReactElement | null {
  const navigation = useAppNavigation()
  const business = useBusiness()
  const isNew = useNow() < business.createdAt + SETUP_PERIOD_MS
  const connectionSteps = [
    {
      title: 'Connect your storefront',
      subtitle: 'Shopify, WooCommerce or your own',
      isDone: hasStorefrontConnection(business),
      onPress: () => navigation.navigate('Connections'),
    },
    {
      title: 'Receive email',
      subtitle: 'Turn support mail into tickets',
      isDone: business.connectedKinds.some((kind) => kind === 'email' || kind === 'imap'),
      onPress: () => navigation.navigate('ConnectionEditor', { kind: 'imap' }),
    },
    {
      title: 'Send email',
      subtitle: 'For replies, invoices and reminders',
      isDone: hasSmtpConnection(business),
      onPress: () => navigation.navigate('ConnectionEditor', { kind: 'smtp' }),
    },
  ]
  const teamStep = {
    title: 'Invite your team',
    subtitle: 'Optional',
    isDone: useStaff().length > 1,
    onPress: () => navigation.navigate('Staff'),
  }
  if (!isNew || connectionSteps.every(({ isDone }) => isDone)) return null

  const steps = [...connectionSteps, teamStep]
  const doneCount = steps.filter(({ isDone }) => isDone).length
  return (
    <Section title={`Get set up · ${doneCount} of ${steps.length} done`}>
      <ListGroup>
        {steps.map(({ isDone, ...step }) => (
          <ListItem
            key={step.title}
            {...step}
            subtitle={isDone ? 'Done' : step.subtitle}
            titleColor={isDone ? 'secondary' : 'primary'}
            leading={
              <Icon
                name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
                color={isDone ? 'green' : 'secondary'}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  )
}
