import { z } from 'zod'
import { emailSchema } from '../values/email'

/** A customer as an outside source names them. */
export const customerSchema = z.object({
  email: emailSchema,
  name: z.string().nullish(),
  phone: z.string().nullish(),
})
export type Customer = z.infer<typeof customerSchema>
