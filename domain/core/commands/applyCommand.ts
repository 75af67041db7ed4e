import { getRecordPath, type RecordReference } from '../records/collection'
import { getMembershipId, membershipCollection } from '../tenancy/membership'
import type { ChangeSet } from './ChangeSet'
import type { Command } from './command'
import type { RecordAccess } from './recordAccess'

/** A command with its parsed payload, as one user issues it in one business. */
export interface CommandCall {
  command: Command
  payload: unknown
  businessId: string
  userId: string
}

/** A command that needs a permission reads the caller's membership without declaring it. */
export function listDeclaredRecords({
  command,
  payload,
  businessId,
  userId,
}: CommandCall): Record<'targets' | 'reads', RecordReference[]> {
  const membershipId = command.permission && getMembershipId(businessId, userId)
  return {
    targets: command.listTargets(payload, businessId, userId),
    reads: [
      [membershipCollection, membershipId],
      ...(command.listReads?.(payload, businessId, userId) ?? []),
    ],
  }
}

export function getRecordAccess(call: CommandCall): RecordAccess {
  const { targets, reads } = listDeclaredRecords(call)
  return {
    commandType: call.command.type,
    targetPaths: getPaths(targets),
    readPaths: new Set([
      ...getPaths(reads),
      ...(call.command.listAwaitedPaths?.(call.payload) ?? []),
    ]),
  }
}

/** Runs the command's `apply`, which throws if it uses a record that it did not declare. */
export function applyCommand(call: CommandCall, records: ChangeSet): void {
  const { command, payload, userId } = call
  records.runWithAccess(getRecordAccess(call), () => command.apply?.(payload, { records, userId }))
}

function getPaths(references: RecordReference[]): Set<string> {
  return new Set(
    references.flatMap(([collection, id]) => (id ? getRecordPath(collection, id) : [])),
  )
}
