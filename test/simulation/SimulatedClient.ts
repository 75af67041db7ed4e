import { randomUUID } from 'node:crypto'
import { Refusal } from '@domain/core/refusal'
import { UnreachableError } from '@/store/Backend'
import { isPending } from '@/store/outbox/outboxEntry'
import { selectPage } from '@/store/records/selectRecords'
import { Session } from '@/store/session/Session'
import { startSync } from '@/store/session/startSync'
import { MemoryStorage } from '../support/MemoryStorage'
import { TestNetwork } from '../support/TestNetwork'

/** The real session, outbox and backend of one user, over a connection that drops messages. */
export class SimulatedClient {
  storage = new MemoryStorage()
  network = new TestNetwork()
  /** The ids of the commands that the user was told are saved. */
  queuedIds = []
  /** The ids of the commands that the user saw as refused. */
  shownRefusalIds = new Set()
  /** By command id: the request, and each response of the server, also one that was then dropped. */
  exchanges = new Map()
  /** The commands with a server fault. The emulator can apply a commit and still report one. */
  faultedIds = new Set()
  #requests = new Set()
  #stopTasks = []

  /** `faults` yields `dropRequest`, `dropResponse` or `none` for each request. */
  constructor(user, backend, queries, faults) {
    Object.assign(this, { user, backend, queries, faults })
  }

  async start() {
    const backend = { ...this.backend, runCommand: (request) => this.#sendWithFaults(request) }
    const createId = () => this.queuedIds[this.queuedIds.push(randomUUID()) - 1]
    this.session = new Session({ userId: this.user.id, backend, storage: this.storage, createId })
    await this.session.restore()
    this.#stopTasks = [
      startSync(this.session, { network: this.network, showNotice: () => undefined }),
      ...this.queries.map((query) => this.session.watchList(query)),
    ]
  }

  /** Ends the session as a crash does: storage closes before anything more is saved. */
  async kill() {
    const closed = this.session.storage.close()
    for (const stop of this.#stopTasks) stop()
    await closed
  }

  async restart() {
    await this.kill()
    await this.start()
  }

  listRecords(query) {
    return selectPage(this.session.getView(query.businessId, query.collection), query).records
  }

  /** What the user does with a refused entry. */
  async repairEntry(entry) {
    this.session.outbox.remove(entry.id)
  }

  /** Repairs each refusal, and returns how many commands are pending. */
  async countPending() {
    for (const entry of this.session.outbox.listEntries()) {
      if (isPending(entry)) continue
      this.shownRefusalIds.add(entry.id)
      await this.repairEntry(entry)
    }
    return this.session.outbox.listEntries().length
  }

  /** Drains the outbox. A reconnect ends each backoff, which would otherwise take seconds. */
  async drainOutbox(maxPendingCount) {
    while ((await this.countPending()) > maxPendingCount) {
      this.network.setConnected(false)
      this.network.setConnected(true)
      do await new Promise((resolve) => setTimeout(resolve, 5))
      while (this.#requests.size > 0 && (await this.countPending()) > maxPendingCount)
    }
  }

  /** Follows a command with a crash or a lost connection, and drains a full outbox in part. */
  async applyEvent(event, maxPendingCount) {
    if (event === 'restart') await this.restart()
    if (event === 'disconnect') this.network.setConnected(false)
    if ((await this.countPending()) > maxPendingCount) await this.drainOutbox(maxPendingCount / 3)
  }

  async finishCommands() {
    this.network.setConnected(true)
    await this.drainOutbox(0)
    await Promise.all(this.#requests)
  }

  async #sendWithFaults(request) {
    const fault = this.faults.next().value
    if (fault === 'dropRequest') throw new UnreachableError()
    const pendingResponse = this.backend.runCommand(request).catch((error) => error)
    this.#requests.add(pendingResponse)
    const response = await pendingResponse
    this.#requests.delete(pendingResponse)
    if (response instanceof Refusal || !(response instanceof Error)) {
      const responses = [...(this.exchanges.get(request.id)?.responses ?? []), response]
      this.exchanges.set(request.id, { request, responses })
    } else {
      this.faultedIds.add(request.id)
    }
    if (fault === 'dropResponse') throw new UnreachableError()
    if (response instanceof Error) throw response
    return response
  }
}
