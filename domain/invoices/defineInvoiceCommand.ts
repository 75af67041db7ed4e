import { z } from 'zod'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { requireExpectedValues } from '@domain/core/commands/expectations'
import { businessCollection } from '@domain/core/tenancy/business'
import type { Permission } from '@domain/core/tenancy/permissions'
import { emailSchema } from '@domain/core/values/email'
import { idSchema } from '@domain/core/values/ids'
import { amountSchema, formatMoney } from '@domain/core/values/money'
import { memberCollection } from '@domain/members/records'
import { creditNoteCollection, invoiceCollection, type Invoice } from './records'

export const invoicePayloadSchema = z.object({
  invoiceId: idSchema,
  /** Orders the command after a queued edit of the member, whose details the server copies. */
  memberId: idSchema.nullish(),
  expectedTotal: amountSchema.optional(),
  expectedAmountDue: amountSchema.optional(),
  expectedRecipient: emailSchema.optional(),
})
export type InvoicePayload = z.infer<typeof invoicePayloadSchema>

interface InvoiceCommandDefinition<Payload, Input> extends Pick<
  Command<Payload, Input>,
  'type' | 'payloadSchema' | 'apply'
> {
  title: string
  permission?: Permission
}

/** A command that changes one existing invoice. */
export function defineInvoiceCommand<
  Payload extends InvoicePayload & { creditNoteId?: string },
  Input,
>({
  title,
  permission = 'editRecords',
  ...definition
}: InvoiceCommandDefinition<Payload, Input>): Command<Payload, Input> {
  return defineCommand({
    ...definition,
    permission,
    describe: () => ({ title }),
    listTargets: ({ invoiceId }) => [[invoiceCollection, invoiceId]],
    listReads: ({ memberId, creditNoteId }, businessId) => [
      [businessCollection, businessId],
      [memberCollection, memberId],
      [creditNoteCollection, creditNoteId],
    ],
  })
}

/** Throws one conflict for all `expected…` fields of `payload` that no longer hold. */
export function requireExpectedInvoice(
  payload: InvoicePayload,
  { total, amountDue }: Invoice,
  currency: string,
  recipient?: string,
): void {
  requireExpectedValues(payload, 'This invoice or its member changed in the meantime.', {
    expectedTotal: { label: 'Total', text: formatMoney(total, currency), value: total },
    expectedAmountDue: {
      label: 'Amount due',
      text: formatMoney(amountDue, currency),
      value: amountDue,
    },
    ...(recipient !== undefined && {
      expectedRecipient: { label: 'Goes to', text: recipient, value: recipient },
    }),
  })
}
