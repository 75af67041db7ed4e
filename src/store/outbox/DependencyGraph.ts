import { getRecordAccess } from '@domain/core/commands/applyCommand'
import { isPending, resolveCall, type OutboxEntry } from './outboxEntry'

interface Node {
  id: string
  blockers: Set<Node>
  dependents: Node[]
  /** The refused or withdrawn entry for which this one waits, directly or through others. */
  stalledBy: string | undefined
}

/**
 * The order among outbox entries. An entry waits for an earlier one if they share a record that at
 * least one of them writes, so a failed command or a slow upload blocks nothing else. An entry that
 * waits for the user blocks only by its writes, because a change to what it reads may be its repair.
 */
export class DependencyGraph {
  private readonly userId: string
  private readonly nodesById = new Map<string, Node>()
  private readonly unblockedIds = new Set<string>()
  private readonly lastWritersByPath = new Map<string, Node>()
  /** The readers since each path's last writer. */
  private readonly readersByPath = new Map<string, Set<Node>>()

  constructor(entries: OutboxEntry[], userId: string) {
    this.userId = userId
    for (const entry of entries) this.append(entry)
  }

  /** The pending entries that wait for no other. */
  listUnblockedIds(): Iterable<string> {
    return this.unblockedIds
  }

  isUnblocked(id: string): boolean {
    return this.unblockedIds.has(id)
  }

  /** The id of an earlier entry for which the entry `id` waits. */
  findBlockerId(id: string): string | undefined {
    const node = this.nodesById.get(id)
    const [blocker] = node?.blockers ?? []
    return node?.stalledBy === id ? undefined : (node?.stalledBy ?? blocker?.id)
  }

  append(entry: OutboxEntry): void {
    // Version 1 sent the dependents of a refused entry, so none waits for it.
    if (entry.formatVersion === 1 && !isPending(entry)) return
    const call = resolveCall(entry, this.userId)
    const { targetPaths = [], readPaths = [] } = call ? getRecordAccess(call) : {}
    const blockers = [
      ...[...targetPaths, ...readPaths].flatMap((path) => this.lastWritersByPath.get(path) ?? []),
      ...[...targetPaths].flatMap((path) => [...(this.readersByPath.get(path) ?? [])]),
    ].filter(({ id }) => this.nodesById.has(id))
    const stalledBy = isPending(entry)
      ? blockers.find((blocker) => blocker.stalledBy)?.stalledBy
      : entry.id
    const node: Node = { id: entry.id, blockers: new Set(blockers), dependents: [], stalledBy }

    this.nodesById.set(node.id, node)
    for (const blocker of node.blockers) blocker.dependents.push(node)
    for (const path of stalledBy ? [] : readPaths) {
      this.readersByPath.set(path, (this.readersByPath.get(path) ?? new Set<Node>()).add(node))
    }
    for (const path of targetPaths) {
      this.lastWritersByPath.set(path, node)
      this.readersByPath.delete(path)
    }
    this.updateUnblocked(node)
  }

  /** Any other removal, or a change to or from pending, needs a new graph. */
  removeUnblocked(id: string): void {
    const node = this.nodesById.get(id)
    if (!node) return
    this.nodesById.delete(id)
    this.unblockedIds.delete(id)
    for (const dependent of node.dependents) {
      dependent.blockers.delete(node)
      this.updateUnblocked(dependent)
    }
  }

  private updateUnblocked({ id, blockers, stalledBy }: Node): void {
    if (blockers.size === 0 && !stalledBy) this.unblockedIds.add(id)
  }
}
