import { decodeHTMLStrict } from 'entities/decode'
import { z } from 'zod'
import { isoTimeSchema, normalizeLabel } from '@functions/webhooks/eventFields'

/** WooCommerce writes its `_gmt` times without a `Z`. */
export const gmtTimeSchema = z
  .string()
  .overwrite((text) => text.replace(/T[\d:.]+$/, '$&Z'))
  .pipe(isoTimeSchema)

/** Optional text that may hold HTML entities, and the `<span>` around a variation's separator. */
export const htmlTextSchema = z
  .string()
  .nullish()
  .transform((html) => normalizeLabel(decodeHTMLStrict((html ?? '').replace(/<\/?span>/g, ''))))

export const personSchema = z.object({ first_name: htmlTextSchema, last_name: htmlTextSchema })

export const addressSchema = personSchema.extend({
  company: htmlTextSchema,
  address_1: htmlTextSchema,
  address_2: htmlTextSchema,
  city: htmlTextSchema,
  state: htmlTextSchema,
  postcode: htmlTextSchema,
  country: htmlTextSchema,
  phone: htmlTextSchema,
  email: z.string().nullish(),
})
