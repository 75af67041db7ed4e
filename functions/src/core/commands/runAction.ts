import { actionRequestSchema } from '@domain/core/commands/action'
import { parseOrRefuse, Refusal } from '@domain/core/refusal'
import type { ServerAdapters } from '../server'
import type { ActionHandler, Caller } from './handlers'
import { readMembership, requirePermission } from './requirePermission'

export async function runAction(
  server: ServerAdapters,
  handlers: ActionHandler[],
  caller: Caller,
  data: unknown,
): Promise<unknown> {
  const { businessId, type, payload: rawPayload } = parseOrRefuse(actionRequestSchema, data)
  const handler = handlers.find(({ action }) => action.type === type)
  if (!handler) throw new Refusal('invalid-argument', `Unknown action type: ${type}`)
  const { permission, payloadSchema } = handler.action
  const payload = parseOrRefuse(payloadSchema, rawPayload)
  if (permission === null) return handler.handle(payload, { businessId: '', caller, server })

  if (businessId === null) throw new Refusal('invalid-argument', `${type} requires a businessId`)
  requirePermission(await readMembership(server.firestore, businessId, caller.userId), permission)
  return handler.handle(payload, { businessId, caller, server })
}
