import type { ReactElement } from 'react'
import { getWebhookAddress } from '@domain/connections/webhookAddress'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { useDependencies } from '@/dependencies'
import { copyText } from '@/services/clipboard'
import { useBusiness } from '@/store/hooks/useBusiness'

interface WebhookAddressSectionProps {
  kind: ConnectionKind
}

export function WebhookAddressSection({ kind }: WebhookAddressSectionProps): ReactElement {
  const { functionsOrigin } = useDependencies().firebase
  const address = getWebhookAddress(functionsOrigin, useBusiness().id, kind)
  return (
    <Section title="Webhook address">
      <Card>
        <Text selectable>{address}</Text>
        <Button
          variant="secondary"
          icon="copy-outline"
          label="Copy address"
          onPress={() => copyText(address)}
        />
      </Card>
    </Section>
  )
}
