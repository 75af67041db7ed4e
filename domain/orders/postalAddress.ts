import { z } from 'zod'

const partSchema = z.string().default('')

export const postalAddressSchema = z.object({
  firstName: partSchema,
  lastName: partSchema,
  company: partSchema,
  line1: partSchema,
  line2: partSchema,
  city: partSchema,
  region: partSchema,
  postalCode: partSchema,
  /** ISO 3166-1 alpha-2. */
  country: partSchema,
})
export type PostalAddress = z.infer<typeof postalAddressSchema>

export function formatAddressLines(address: PostalAddress): string[] {
  const { firstName, lastName, company, line1, line2, city, region, postalCode, country } = address
  return [[firstName, lastName], [company], [line1], [line2], [city, region, postalCode], [country]]
    .map((parts) => parts.filter(Boolean).join(' '))
    .filter(Boolean)
}
