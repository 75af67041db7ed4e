import { z } from 'zod'
import type { SenderAddresses } from '@domain/businesses/fields'
import { emailSchema } from '@domain/core/values/email'

export const senderFormSchema = z.object({
  senders: z
    .array(z.object({ address: emailSchema, opensTicket: z.boolean() }))
    .superRefine((senders, context) => {
      const addresses = senders.map(({ address }) => address)
      for (const [index, address] of addresses.entries()) {
        if (addresses.indexOf(address) === index) continue
        context.addIssue({
          code: 'custom',
          path: [index, 'address'],
          message: 'This address is already in the list',
        })
      }
    }),
})
export type SenderFormValues = z.infer<typeof senderFormSchema>

/** A business without addresses gets one empty row, since the form requires an address. */
export function createSenderFormValues(addresses?: SenderAddresses): SenderFormValues {
  if (!addresses?.senderAddresses.length) return { senders: [{ address: '', opensTicket: true }] }
  const senders = addresses.senderAddresses.map((address) => ({
    address,
    opensTicket: addresses.ticketAddresses.includes(address),
  }))
  return { senders }
}

export function getSenderAddresses(senders: SenderFormValues['senders']): SenderAddresses {
  return {
    senderAddresses: senders.map(({ address }) => address),
    ticketAddresses: senders.filter(({ opensTicket }) => opensTicket).map(({ address }) => address),
  }
}
