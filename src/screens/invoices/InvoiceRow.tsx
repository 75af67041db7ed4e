import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { hasFailedDelivery } from '@domain/invoices/delivery'
import type { Invoice } from '@domain/invoices/records'
import { getInvoiceStatus } from '@domain/invoices/status'
import { Badge, type BadgeProps } from '@/components/Badge'
import { TouchableCard } from '@/components/Card'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness } from '@/store/hooks/useBusiness'
import {
  describeInvoiceDate,
  describeInvoiceBalance,
  getInvoiceBadge,
  getInvoiceTitle,
  getMainAmount,
} from './invoiceLabels'

const FAILED_BADGE: BadgeProps = { label: 'Email failed', tone: 'amber' }

interface InvoiceRowProps {
  invoice: Invoice
  today: string
}

export function InvoiceRow({ invoice, today }: InvoiceRowProps): ReactElement {
  const navigation = useAppNavigation()
  const { currency } = useBusiness()
  const amount = formatMoney(getMainAmount(invoice), currency)
  const balanceText = describeInvoiceBalance(invoice, currency)
  const status = getInvoiceStatus(invoice, today)
  const badges = [
    ...(hasFailedDelivery(invoice) ? [FAILED_BADGE] : []),
    getInvoiceBadge(invoice, today),
  ]
  const dateText = describeInvoiceDate(invoice, today)
  const badgeLabels = badges.map(({ label }) => label)
  return (
    <TouchableCard
      label={`Invoice ${getInvoiceTitle(invoice)}`}
      aria-valuetext={[invoice.customerName, amount, balanceText, ...badgeLabels, dateText]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openRecord(navigation, { kind: 'invoice', id: invoice.id })}
    >
      <Row gap="xs">
        <Text variant="subheading" isFlexible>
          {getInvoiceTitle(invoice)}
        </Text>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
      <Stack gap="none">
        <Row gap="md">
          <Text isFlexible numberOfLines={1}>
            {invoice.customerName}
          </Text>
          <Text variant="subheading" color={status === 'void' ? 'secondary' : 'primary'}>
            {amount}
          </Text>
        </Row>
        <Row gap="md">
          <Text variant="caption" color={status === 'overdue' ? 'red' : 'secondary'} isFlexible>
            {dateText}
          </Text>
          {balanceText !== undefined && (
            <Text variant="caption" color="secondary">
              {balanceText}
            </Text>
          )}
        </Row>
      </Stack>
    </TouchableCard>
  )
}
