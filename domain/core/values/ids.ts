import { z } from 'zod'

/** The id of an existing record. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w.-]{0,199}$/, 'Not a valid id')

/**
 * The id that a client chooses for a new record. It cannot contain the dot of a server-derived id,
 * so no client can occupy an id that another business's webhook will need.
 */
export const newIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,99}$/, 'Not a valid id')
