import { z } from 'zod'
import { emailSchema } from '@domain/core/values/email'
import type { CustomerFields, Member } from './records'

/** A customer as an outside source names them. */
export const customerSchema = z.object({
  email: emailSchema,
  name: z.string().nullish(),
  phone: z.string().nullish(),
})
export type Customer = z.infer<typeof customerSchema>

/** What a ticket, invoice, deal or conversation stores of its member. */
export function getCustomerFields({ id, name, email }: Member): CustomerFields {
  return { memberId: id, customerName: name, customerEmail: email }
}
