import type { LocalAttachment } from '@domain/attachments/records'
import type { ActionRequest } from '@domain/core/commands/action'
import type { CommandOutcome, CommandRequest } from '@domain/core/commands/command'
import type { Aggregate, Cursor, Query } from '@domain/core/query/query'
import type { Collection, StoredRecord } from '@domain/core/records/collection'

export type Unsubscribe = () => void

export interface Observer<Value> {
  next: (value: Value) => void
  error: (error: unknown) => void
}

/** One page of a query, as the server returned it. */
export interface QueryResult<R> {
  records: R[]
  /** The position of each document that does not match this release's schema. */
  skippedCursors?: Cursor[]
}

export function isPageFull(query: Query, result: QueryResult<unknown>): boolean {
  return result.records.length + (result.skippedCursors?.length ?? 0) >= query.limit
}

export interface UploadRequest {
  businessId: string
  attachment: LocalAttachment
  signal: AbortSignal
  /** Receives the uploaded part of the file, from 0 to 1. */
  onProgress: (fraction: number) => void
}

/**
 * The server, as one signed-in user reaches it. Observers get only what the server has confirmed. A
 * request rejects with a `Refusal`, an `UnreachableError`, or any other error for a server fault.
 */
export interface Backend {
  watchQuery<R extends StoredRecord>(
    query: Query<R>,
    observer: Observer<QueryResult<R>>,
  ): Unsubscribe
  watchRecord<R extends StoredRecord>(
    collection: Collection<R>,
    id: string,
    observer: Observer<R | undefined>,
  ): Unsubscribe
  watchReachability(listener: (isReachable: boolean) => void): Unsubscribe
  fetchQuery<R extends StoredRecord>(query: Query<R>): Promise<QueryResult<R>>
  fetchAggregate(query: Query): Promise<Aggregate>
  runCommand(request: CommandRequest): Promise<CommandOutcome>
  runAction(request: ActionRequest): Promise<unknown>
  /** A repeat of the same attachment changes nothing. */
  uploadAttachment(request: UploadRequest): Promise<void>
  /** For the `Authorization` header of a request to an HTTP function. */
  getIdToken(): Promise<string>
  setNetworkEnabled(isEnabled: boolean): Promise<void>
}

/** The request got no response, so it may or may not have taken effect. */
export class UnreachableError extends Error {
  constructor() {
    super('The backend is unreachable')
    this.name = 'UnreachableError'
  }
}
