import { businessCollection } from '../../../domain/businesses/records'
import { commandRequestSchema, type CommandOutcome } from '../../../domain/commands/command'
import { findCommand } from '../../../domain/commands/registry'
import { parseOrRefuse, Refusal } from '../../../domain/refusal'
import { getMembershipId, membershipCollection } from '../../../domain/staff/records'
import { runTransaction } from '../database/runTransaction'
import type { ServerAdapters } from '../server'
import type { Caller, CommandHandler } from './handlers'
import {
  createOutcomeReceipt,
  createRefusalReceipt,
  getOutcome,
  receiptCollection,
} from './receipts'
import { requirePermission } from './requirePermission'

/** Parses a command, checks its receipt and the caller's role, and applies it exactly once. */
export async function runCommand(
  server: ServerAdapters,
  handlers: CommandHandler[],
  caller: Caller,
  data: unknown,
): Promise<CommandOutcome> {
  const { id, businessId, type, payload: rawPayload } = parseOrRefuse(commandRequestSchema, data)
  const command = findCommand(type)
  if (!command) throw new Refusal('invalid-argument', `Unknown command type: ${type}`)
  const payload = parseOrRefuse(command.payloadSchema, rawPayload)
  const handler = handlers.find((candidate) => candidate.command === command)
  const receiptId = `${caller.userId}_${id}`
  const membershipId = getMembershipId(businessId, caller.userId)

  const receipt = await runTransaction(server.firestore, businessId, async (transaction) => {
    const recordsLoaded = transaction.loadAll([
      ...command.listTargets(payload, businessId),
      ...(command.listReads?.(payload, businessId) ?? []),
    ])
    // Both loads run at once, but a foreign id is reported only after the checks below.
    recordsLoaded.catch(() => undefined)
    await transaction.loadAll([
      [receiptCollection, receiptId],
      [membershipCollection, membershipId],
      [businessCollection, businessId],
    ])
    const earlierReceipt = transaction.find(receiptCollection, receiptId)
    if (earlierReceipt) return earlierReceipt
    if (command.permission !== null) {
      requirePermission(transaction.find(membershipCollection, membershipId), command.permission)
    }
    await recordsLoaded
    command.apply?.(payload, { records: transaction, userId: caller.userId })
    const previous = transaction.withoutChanges()
    await handler?.handle(payload, { transaction, previous, caller, server })
    return createOutcomeReceipt(transaction, receiptId)
  }).catch((error: unknown) => {
    // A caller without access causes no write, not even a receipt.
    if (!(error instanceof Refusal) || error.code === 'permission-denied') throw error
    // A concurrent duplicate may have caused the refusal. Its receipt then takes precedence.
    return runTransaction(
      server.firestore,
      businessId,
      async (transaction) =>
        (await transaction.load(receiptCollection, receiptId)) ??
        createRefusalReceipt(transaction, receiptId, error),
    )
  })
  return getOutcome(receipt)
}
