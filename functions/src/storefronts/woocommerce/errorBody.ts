import { z } from 'zod'
import { htmlTextSchema } from './fields'

/** WooCommerce's error, as an API response or as the signed body of a webhook. */
export const errorBodySchema = z.object({ code: z.string(), message: htmlTextSchema })

/** A message for the owner, or undefined if `body` is not an error. */
export function describeErrorBody(body: unknown): string | undefined {
  const error = errorBodySchema.safeParse(body).data
  if (!error) return undefined
  const advice = error.code.endsWith('_invalid_id')
    ? 'It was probably deleted before WooCommerce could send it.'
    : 'Check that the WordPress user who made the webhook can still manage the shop.'
  return `WooCommerce sent an error instead of an order or customer: “${error.message}” ${advice}`
}
