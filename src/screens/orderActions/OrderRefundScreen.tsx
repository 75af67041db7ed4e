import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { formatDecimalAmount, formatMoney } from '@domain/core/values/money'
import { getAvailableRefundAmount } from '@domain/orderActions/refundAmounts'
import { refundOrder } from '@domain/orderActions/refundCommand'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { EditorScreen } from '@/components/EditorScreen'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { Section } from '@/components/Section'
import { SwitchRow } from '@/components/SwitchRow'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { createId } from '@/services/createId'
import { confirmAction } from '@/services/notices'
import { OrderLoader, type OrderProps } from './OrderLoader'
import {
  calculateItemRefund,
  createRefundFormSchema,
  getRefundValues,
  selectAllItems,
  type ItemSelection,
} from './refundForm'
import { RefundItems } from './RefundItems'
import { describeRefundPayment } from './storefronts'
import { useRefundLimit } from './useRefundLimit'

export function OrderRefundScreen({ route }: ScreenProps<'OrderRefund'>): ReactElement {
  return <OrderLoader orderId={route.params.orderId} component={RefundForm} />
}

function RefundForm({ order }: OrderProps): ReactElement {
  const { id: orderId, currency } = order
  const navigation = useAppNavigation()
  const refundLimit = useRefundLimit(order)
  const availableAmount = getAvailableRefundAmount(order)
  const schema = createRefundFormSchema(currency, refundLimit)
  const draft = useDraftForm(`orderRefund/${orderId}`, schema, getRefundValues(order))
  const { control, handleSubmit, setValue } = draft.form
  const [selection, shouldRestock, isManual] = useWatch({
    control,
    name: ['selection', 'shouldRestock', 'isManual'],
  })
  const { lines, shippingAmount } = calculateItemRefund(order, selection)
  const formattedLimit = formatMoney(refundLimit, currency)

  function selectItems(
    items: ItemSelection,
    amount = calculateItemRefund(order, items).amount,
  ): void {
    setValue('selection', items)
    setValue('amount', formatDecimalAmount(amount, currency), { shouldValidate: amount > 0 })
  }

  const confirmRefund = handleSubmit(async ({ selection: _, ...values }) => {
    const formattedAmount = formatMoney(values.amount, currency)
    const isConfirmed = await confirmAction({
      title: `Refund ${formattedAmount}?`,
      message: describeRefundPayment(order, formattedAmount, isManual),
      confirmLabel: isManual ? 'Record refund' : 'Refund',
    })
    if (!isConfirmed) return
    await draft.submitCommand(refundOrder, {
      ...values,
      orderId,
      refundId: createId(),
      lines,
      shippingAmount,
      shouldRestock: shouldRestock && lines.length > 0,
    })
    navigation.goBack()
  })

  return (
    <EditorScreen
      title={`Refund ${order.reference}`}
      submitLabel="Review"
      draft={draft}
      onSubmit={confirmRefund}
    >
      <Section title="Items">
        <RefundItems order={order} selection={selection} onChange={(items) => selectItems(items)} />
        {refundLimit === availableAmount && (
          <Button
            variant="plain"
            label="Refund everything"
            onPress={() => selectItems(selectAllItems(order), availableAmount)}
          />
        )}
      </Section>
      <TextField
        {...INPUT_PRESETS.decimal}
        control={control}
        name="amount"
        label={`Amount in ${currency}`}
        hint={
          refundLimit < availableAmount
            ? `You can refund up to ${formattedLimit}. The owner can refund more.`
            : `${formattedLimit} is left to refund.`
        }
        selectTextOnFocus
      />
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint="Optional. The customer may see it."
      />
      <Card>
        {lines.length > 0 && (
          <SwitchRow
            label="Restock the items"
            value={shouldRestock}
            onChange={(value) => setValue('shouldRestock', value)}
          />
        )}
        <SwitchRow
          label="Only record the refund"
          description="No money moves. For cash or a bank transfer that you pay back yourself."
          value={isManual}
          onChange={(value) => setValue('isManual', value)}
        />
      </Card>
    </EditorScreen>
  )
}
