import { randomUUID } from 'node:crypto'
import { z } from 'zod'
import { commandOutcomeSchema, type CommandOutcome } from '@domain/core/commands/command'
import { getEmulatedFunctionsOrigin } from '../addresses'
import { fetchLocal } from './fetchLocal'
import type { DevUser } from './users'

const responseSchema = z.object({
  result: z.unknown().optional(),
  error: z
    .object({ status: z.string(), message: z.string(), details: z.unknown().optional() })
    .optional(),
})

/** Rejects with an error whose `code` is the callable's, such as `permission-denied`. */
async function callFunction(user: DevUser | null, name: string, data: object): Promise<unknown> {
  const response = await fetchLocal(`${getEmulatedFunctionsOrigin()}/${name}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(user && { Authorization: `Bearer ${user.idToken}` }),
    },
    body: JSON.stringify({ data }),
  })
  const { result, error } = responseSchema.parse(JSON.parse(await response.text()))
  if (!error) return result
  const code = error.status.toLowerCase().replaceAll('_', '-')
  throw Object.assign(new Error(error.message), { code, details: error.details })
}

export async function runCommand(
  user: DevUser | null,
  businessId: string,
  type: string,
  payload: unknown,
  id: string = randomUUID(),
): Promise<CommandOutcome> {
  const request = { id, businessId, type, payload }
  return commandOutcomeSchema.parse(await callFunction(user, 'runCommand', request))
}

export function runAction(
  user: DevUser | null,
  businessId: string | null,
  type: string,
  payload: unknown,
): Promise<unknown> {
  return callFunction(user, 'runAction', { businessId, type, payload })
}
