import type { ReactElement } from 'react'
import { cartCollection } from '@domain/carts/records'
import { sumLines } from '@domain/core/values/lines'
import { formatMoney } from '@domain/core/values/money'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { DetailRow } from '@/components/DetailRow'
import { Divider } from '@/components/Divider'
import { LineItems } from '@/components/LineItems'
import { ListGroup } from '@/components/ListGroup'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import type { ScreenProps } from '@/navigation/routes'
import { CustomerItem } from '@/screens/members/CustomerItem'
import { UnsentChangeNotices } from '@/screens/outbox/UnsentChangeNotices'
import { copyText } from '@/services/clipboard'
import { useRecord } from '@/store/hooks/useRecord'
import { CartSummary } from './CartSummary'
import { RecoveryMailCard } from './RecoveryMailCard'

export function CartDetailScreen({ route, navigation }: ScreenProps<'CartDetail'>): ReactElement {
  const { id } = route.params
  const { record: cart, status } = useRecord(cartCollection, id)
  if (!cart) return <RecordUnavailableScreen title="Abandoned cart" status={status} />

  const { currency, recoveryUrl, recoveryMail } = cart
  const adjustment = cart.value - sumLines(cart.lines)
  const taskTitle = `Follow up on the cart of ${cart.customerName || 'a guest'}`
  return (
    <Screen title="Abandoned cart">
      <ScrollContent>
        <UnsentChangeNotices recordId={id} />
        <CartSummary cart={cart} />
        <Section title="Customer">
          <ListGroup>
            <CustomerItem record={{ ...cart, customerEmail: cart.email }} />
          </ListGroup>
        </Section>
        {recoveryMail && (
          <Section title="Recovery email">
            <RecoveryMailCard cart={cart} mail={recoveryMail} />
          </Section>
        )}
        <Section title="Items">
          <Card>
            <LineItems lines={cart.lines} currency={currency} />
            <Divider />
            {adjustment !== 0 && (
              <DetailRow
                label="Tax, shipping and discounts"
                value={formatMoney(adjustment, currency)}
              />
            )}
            <DetailRow label="Total" value={formatMoney(cart.value, currency)} isEmphasized />
          </Card>
        </Section>
        {recoveryUrl !== null && (
          <Button
            variant="secondary"
            icon="link-outline"
            label="Copy cart link"
            onPress={() => copyText(recoveryUrl)}
          />
        )}
        <Button
          variant="secondary"
          icon="checkbox-outline"
          label="Add a task"
          onPress={() =>
            navigation.navigate('TaskEditor', { title: taskTitle, link: { kind: 'cart', id } })
          }
        />
      </ScrollContent>
    </Screen>
  )
}
