import { z } from 'zod'
import { customerSchema, type Customer } from '@domain/members/customer'
import { localizePhone } from '../platformFields'

export const storefrontCustomerSchema = customerSchema
  .extend({ country: z.string().nullish() })
  .transform(({ country, phone, ...customer }): Customer => ({
    ...customer,
    phone: localizePhone(phone ?? '', country ?? ''),
  }))
