import { z } from 'zod'
import type { Permission } from '../tenancy/permissions'
import { newIdSchema } from '../values/ids'

/**
 * A request for a result from the server, such as a connection test or an AI draft. Unlike a
 * command, it is never queued or repeated, and its handler may call outside services.
 */
export interface Action<Payload = unknown, Input = unknown, Result = unknown> {
  type: string
  /** Null if the action concerns the caller's account and no business. */
  permission: Permission | null
  payloadSchema: z.ZodType<Payload, Input>
  resultSchema: z.ZodType<Result>
}

export function defineAction<Payload, Input, Result>(
  action: Action<Payload, Input, Result>,
): Action<Payload, Input, Result> {
  return action
}

export const ACTION_TIMEOUT_SECONDS = 180

export const actionRequestSchema = z.object({
  businessId: newIdSchema.nullable(),
  type: z.string().max(100),
  payload: z.unknown(),
})
export type ActionRequest = z.infer<typeof actionRequestSchema>
