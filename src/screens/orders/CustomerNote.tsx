import type { ReactElement } from 'react'
import { Card } from '@/components/Card'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import type { OrderProps } from '@/screens/orderActions/OrderLoader'

export function CustomerNote({ order }: OrderProps): ReactElement | null {
  if (order.customerNote === '') return null
  return (
    <Section title="Customer’s note">
      <Card edge="amber">
        <Text selectable>{order.customerNote}</Text>
      </Card>
    </Section>
  )
}
