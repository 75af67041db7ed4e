import type { ReactElement } from 'react'
import { z } from 'zod'
import { formatDecimalAmount } from '@domain/core/values/money'
import { setAgentRefundLimit } from '@domain/orderActions/commands'
import { EditorScreen } from '@/components/EditorScreen'
import { createMoneyInputSchema } from '@/components/form/moneyInput'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { useBusiness } from '@/store/hooks/useBusiness'

export function RefundLimitScreen({ navigation }: ScreenProps<'RefundLimit'>): ReactElement {
  const { currency, agentRefundLimit } = useBusiness()
  const draft = useDraftForm(
    'refundLimit',
    z.object({ amount: createMoneyInputSchema(currency) }),
    {
      amount: formatDecimalAmount(agentRefundLimit, currency),
    },
  )

  const saveLimit = draft.form.handleSubmit(async ({ amount }) => {
    await draft.submitCommand(setAgentRefundLimit, { amount, currency })
    navigation.goBack()
  })

  return (
    <EditorScreen title="Refund limit" draft={draft} onSubmit={saveLimit}>
      <Text color="secondary">
        Your agents together can refund up to this amount of each order. You can always refund all
        that was paid, and only you can refund an order in another currency.
      </Text>
      <TextField
        {...INPUT_PRESETS.decimal}
        control={draft.form.control}
        name="amount"
        label={`Limit for each order in ${currency}`}
        hint="With 0, only you can refund."
        selectTextOnFocus
        autoFocus
      />
    </EditorScreen>
  )
}
