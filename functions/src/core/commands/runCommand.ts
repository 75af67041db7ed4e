import { applyCommand, listDeclaredRecords } from '@domain/core/commands/applyCommand'
import {
  commandRequestSchema,
  type Command,
  type CommandOutcome,
} from '@domain/core/commands/command'
import { parseOrRefuse, Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import { runTransaction } from '../database/runTransaction'
import type { Transaction } from '../database/Transaction'
import type { ServerAdapters } from '../server'
import type { Caller, CommandHandler } from './handlers'
import {
  createOutcomeReceipt,
  createRefusalReceipt,
  getOutcome,
  receiptCollection,
  type Receipt,
} from './receipts'
import { requirePermission } from './requirePermission'

export interface CommandRegistry {
  commands: Command[]
  /** Every handler of a command runs, in this order. */
  handlers: CommandHandler[]
}

/** Parses a command, checks its receipt and the caller's role, and applies it exactly once. */
export async function runCommand(
  server: ServerAdapters,
  registry: CommandRegistry,
  caller: Caller,
  data: unknown,
): Promise<CommandOutcome> {
  const { id, businessId, type, payload: rawPayload } = parseOrRefuse(commandRequestSchema, data)
  const command = registry.commands.find((candidate) => candidate.type === type)
  if (!command) throw new Refusal('invalid-argument', `Unknown command type: ${type}`)
  const payload = parseOrRefuse(command.payloadSchema, rawPayload)
  const { permission } = command
  const call = { command, payload, businessId, userId: caller.userId }
  const { targets, reads } = listDeclaredRecords(call)
  const handlers = registry.handlers.filter((handler) => handler.command === command)
  const receiptId = `${caller.userId}_${id}`
  const membershipId = getMembershipId(businessId, caller.userId)

  async function applyOnce(transaction: Transaction): Promise<Receipt> {
    const recordsLoaded = transaction.loadAll([...targets, ...reads])
    // Both loads run at once, but a foreign id is reported only after the checks below.
    recordsLoaded.catch(() => undefined)
    await transaction.loadAll([
      [receiptCollection, receiptId],
      [membershipCollection, membershipId],
      [businessCollection, businessId],
    ])
    const earlierReceipt = transaction.find(receiptCollection, receiptId)
    if (earlierReceipt) return earlierReceipt
    if (permission !== null) {
      requirePermission(transaction.find(membershipCollection, membershipId), permission)
    }
    await recordsLoaded
    applyCommand(call, transaction)
    const previous = transaction.withoutChanges()
    for (const handler of handlers) {
      await handler.handle(payload, { transaction, previous, caller, server })
    }
    return createOutcomeReceipt(transaction, receiptId)
  }

  const receipt = await runTransaction(server.firestore, businessId, applyOnce, {
    shouldCheckReads: true,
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
