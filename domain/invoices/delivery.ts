import { z } from 'zod'
import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import type { CommandContext } from '@domain/core/commands/command'
import { createConflict, Refusal } from '@domain/core/refusal'
import { idSchema } from '@domain/core/values/ids'
import { formatDay } from '@domain/core/values/timeFormat'
import { invoicePayloadSchema } from './defineInvoiceCommand'
import { invoiceCollection, type Invoice, type InvoiceDelivery } from './records'
import { getToday, isOperationAllowed } from './status'

export const DELIVERY_KIND_LABELS: Record<InvoiceDelivery['kind'], string> = {
  invoice: 'Invoice',
  reminder: 'Reminder',
  creditNote: 'Credit note',
}

export const mailPayloadSchema = invoicePayloadSchema.extend({
  /** The `delivery.number` of the confirmed invoice that the author saw, or 0 without a mail. */
  lastSeenMailCount: z.int().min(0).optional(),
})
export type MailPayload = z.infer<typeof mailPayloadSchema>

export const creditNoteMailPayloadSchema = mailPayloadSchema.extend({ creditNoteId: idSchema })

type MailSubject = Pick<InvoiceDelivery, 'kind'> & Partial<Pick<InvoiceDelivery, 'creditNoteId'>>

/** The server replaces the recipient with the member's current address, and checks it. */
export function startDelivery(
  payload: MailPayload,
  context: CommandContext,
  { kind, creditNoteId = null }: MailSubject,
): void {
  const { records, userId } = context
  const { id, delivery: latest, customerEmail } = records.get(invoiceCollection, payload.invoiceId)
  if (latest) requireSeenMail(latest, kind, payload, context)
  if (latest?.status === 'sending') {
    throw new Refusal('failed-precondition', 'An email for this invoice is already on its way.')
  }
  records.update(invoiceCollection, id, {
    delivery: {
      number: (latest?.number ?? 0) + 1,
      kind,
      creditNoteId,
      status: 'sending',
      isTransmitting: false,
      recipient: payload.expectedRecipient ?? customerEmail ?? '',
      authorId: userId,
      error: null,
      date: getToday(records),
    },
  })
}

/** Without `lastSeenMailCount`, a colleague's mail of the same kind and day counts as unseen. */
function requireSeenMail(
  latest: InvoiceDelivery,
  kind: InvoiceDelivery['kind'],
  { lastSeenMailCount }: MailPayload,
  { records, userId }: CommandContext,
): void {
  const { authorId, status, number, recipient, date } = latest
  const isUnseen =
    lastSeenMailCount === undefined
      ? latest.kind === kind && date === getToday(records)
      : number > lastSeenMailCount
  const isDelivered = status === 'sending' || status === 'sent'
  if (!isUnseen || !isDelivered || authorId === null || authorId === userId) return
  throw createConflict('Someone else has already emailed the member about this invoice.', {
    details: [
      {
        label: `${DELIVERY_KIND_LABELS[latest.kind]} sent`,
        text: `To ${recipient} on ${formatDay(date)}`,
        userIds: [authorId],
      },
    ],
    override: { lastSeenMailCount: number },
  })
}

/** Whether the status has changed so that the latest mail should not go out. */
export function isDeliveryObsolete(invoice: Invoice): boolean {
  const kind = invoice.delivery?.kind
  if (kind === undefined || kind === 'creditNote') return false
  return !isOperationAllowed(invoice, kind === 'reminder' ? 'remind' : 'resend')
}

export function hasFailedDelivery(invoice: Invoice): boolean {
  return invoice.delivery?.status === 'failed' && !isDeliveryObsolete(invoice)
}

/** Stops an obsolete mail that is still waiting. One that is being transmitted gets its outcome. */
export function cancelObsoleteDelivery(records: ChangeSet, invoice: Invoice): void {
  const { id, delivery } = invoice
  if (delivery?.status !== 'sending' || delivery.isTransmitting) return
  if (!isDeliveryObsolete(invoice)) return
  records.update(invoiceCollection, id, { delivery: { ...delivery, status: 'cancelled' } })
}
