import type { ReactElement } from 'react'
import type { Connection } from '@domain/connections/records'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { ShopSyncSection } from './ShopSyncSection'

interface ShopSectionsProps {
  connection: Connection
}

export function ShopSections({ connection }: ShopSectionsProps): ReactElement {
  const navigation = useAppNavigation()
  const openEditor = (): void => navigation.navigate('ConnectionEditor', { kind: 'woocommerce' })
  if (!connection.sync) {
    return (
      <Card>
        <Text variant="subheading">Bring in your history</Text>
        <Text color="secondary">
          Give Tilldesk access to your shop to import earlier orders, catch missed ones, and ship,
          cancel and refund from here.
        </Text>
        <Button variant="secondary" label="Give access" onPress={openEditor} />
      </Card>
    )
  }
  return (
    <>
      <ShopSyncSection connection={connection} sync={connection.sync} />
      <Section title="Shop address">
        <Card>
          <Text selectable>{connection.publicSettings.baseUrl}</Text>
          <Button variant="secondary" label="Connect again" onPress={openEditor} />
        </Card>
      </Section>
    </>
  )
}
