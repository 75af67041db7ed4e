import { decodeHTMLStrict } from 'entities/decode'
import { z } from 'zod'
import { isoTimeSchema, normalizeLabel } from '@functions/webhooks/eventFields'

/** WooCommerce writes its `_gmt` times without a `Z`. */
export const gmtTimeSchema = z
  .string()
  .overwrite((text) => text.replace(/T[\d:.]+$/, '$&Z'))
  .pipe(isoTimeSchema)

/** The tags that WordPress allows in a title. Other text in angle brackets is part of the name. */
const INLINE_TAG = /<\/?(?:a|b|code|del|em|i|mark|small|span|strong|sub|sup|u)(?:\s[^<>]*)?>/gi
const BREAK_TAG = /<\/?(?:br|p)\s?\/?>/gi

/** Optional text that may hold HTML entities and formatting tags. */
export const htmlTextSchema = z
  .string()
  .nullish()
  .transform((html) => (html ?? '').replace(INLINE_TAG, '').replace(BREAK_TAG, ' '))
  .transform((text) => normalizeLabel(decodeHTMLStrict(text)))

/** Plugins store any JSON value here. Only text is displayed. */
export const metaDataSchema = z
  .array(
    z.object({
      key: z.string().catch(''),
      value: z.unknown().optional(),
      display_key: htmlTextSchema.catch(''),
      display_value: htmlTextSchema.catch(''),
    }),
  )
  .catch([])
export type MetaData = z.infer<typeof metaDataSchema>

export function findMetaValue(metaData: MetaData, key: string): unknown {
  return metaData.find((entry) => entry.key === key)?.value
}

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
