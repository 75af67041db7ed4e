import type { z } from 'zod'
import { daySchema } from '@domain/core/values/time'
import { paymentAmountSchema } from '@domain/invoices/paymentCommands'
import type { DayPreset } from '@/components/form/DayField'
import { createMoneyInputSchema } from '@/components/form/moneyInput'

export const PAYMENT_DATE_PRESETS: DayPreset[] = [
  { label: 'Today', daysFromToday: 0 },
  { label: 'Yesterday', daysFromToday: -1 },
]

export function createPaymentAmountSchema(
  currency: string,
  findError: (amount: number) => string | undefined,
): z.ZodType<number, string> {
  return createMoneyInputSchema(currency)
    .pipe(paymentAmountSchema)
    .superRefine((amount, context) => {
      const error = findError(amount)
      if (error !== undefined) context.addIssue(error)
    })
}

export function createPaymentDateSchema(today: string): z.ZodType<string, string> {
  return daySchema.refine((date) => date <= today, 'Choose today or an earlier day')
}
