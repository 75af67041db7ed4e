import { applyCommand, listDeclaredRecords } from '@domain/core/commands/applyCommand'
import {
  commandRequestSchema,
  type Command,
  type CommandOutcome,
} from '@domain/core/commands/command'
import type { Collection } from '@domain/core/records/collection'
import { parseOrRefuse, Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import { runTransaction } from '../database/runTransaction'
import { Transaction } from '../database/Transaction'
import type { ServerAdapters } from '../server'
import type { Caller, CommandHandler } from './handlers'
import {
  loadOutcome,
  loadReadableRecords,
  receiptCollection,
  restoreRefusal,
  saveOutcome,
  saveRefusal,
} from './receipts'
import { redirectPayload } from './redirects'
import { requirePermission } from './requirePermission'

export interface CommandRegistry {
  commands: Command[]
  /** The collections whose records an outcome may hold. */
  collections: Collection[]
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

  async function applyOnce(transaction: Transaction): Promise<CommandOutcome> {
    const recordsLoaded = transaction.loadAll([...targets, ...reads])
    // Both loads run at once, but a foreign id is reported only after the checks below.
    recordsLoaded.catch(() => undefined)
    await transaction.loadAll([
      [receiptCollection, receiptId],
      [membershipCollection, membershipId],
      [businessCollection, businessId],
    ])
    const receipt = transaction.find(receiptCollection, receiptId)
    const membership = transaction.find(membershipCollection, membershipId)
    if (receipt && !receipt.refusal) {
      // `recordsLoaded` may be from before the commit of a concurrent duplicate.
      const reader = new Transaction(server.firestore, businessId)
      return loadOutcome(reader, receipt, registry.collections, membership)
    }
    if (permission !== null) requirePermission(membership, permission)
    await recordsLoaded
    applyCommand(call, transaction)
    const previous = transaction.withoutChanges()
    for (const handler of handlers) {
      await handler.handle(payload, { transaction, previous, caller, server })
    }
    if (receipt?.refusal) throw restoreRefusal(receipt.refusal)
    return saveOutcome(transaction, receiptId, transaction.find(membershipCollection, membershipId))
  }

  async function refuseOnce(
    transaction: Transaction,
    refusal: Refusal,
  ): Promise<CommandOutcome | Refusal> {
    const [receipt, membership] = await Promise.all([
      transaction.load(receiptCollection, receiptId),
      transaction.load(membershipCollection, membershipId),
    ])
    // A concurrent duplicate succeeded, and so caused the refusal.
    if (receipt && !receipt.refusal) {
      return loadOutcome(transaction, receipt, registry.collections, membership)
    }
    if (!receipt) saveRefusal(transaction, receiptId, refusal)
    const { code, message, repair } = receipt?.refusal
      ? restoreRefusal(receipt.refusal, refusal)
      : refusal
    if (!repair.conflict) return new Refusal(code, message, repair)
    // The form that the author opens again must not start from the records that caused the conflict.
    const references = [...targets, ...reads].filter(
      ([{ hasInheritedAccess }]) => !hasInheritedAccess,
    )
    const records = await loadReadableRecords(transaction, references, membership)
    return new Refusal(code, message, { ...repair, records })
  }

  try {
    return await runTransaction(server.firestore, businessId, applyOnce, { shouldCheckReads: true })
  } catch (error) {
    // A caller without access causes no write, not even a receipt.
    if (!(error instanceof Refusal) || error.code === 'permission-denied') throw error
    if (error.code === 'not-found') {
      // The command may have been queued for a record that has since been merged into another.
      const reader = new Transaction(server.firestore, businessId)
      const redirected = await redirectPayload(reader, rawPayload, [...targets, ...reads])
      const request = { id, businessId, type, payload: redirected }
      if (redirected) return runCommand(server, registry, caller, request)
    }
    const result = await runTransaction(server.firestore, businessId, (transaction) =>
      refuseOnce(transaction, error),
    )
    if (result instanceof Refusal) throw result
    return result
  }
}
