import { InternalError } from '../errors/InternalError'

/** The paths of the records that one command may use. */
export interface RecordAccess {
  commandType: string
  targetPaths: ReadonlySet<string>
  readPaths: ReadonlySet<string>
}

/** A programming error: the outbox orders commands by their declarations alone. */
export class UndeclaredAccessError extends InternalError {
  constructor(message: string) {
    super(message)
    this.name = 'UndeclaredAccessError'
  }
}

export function requireReadAccess(access: RecordAccess, path: string): void {
  if (access.targetPaths.has(path) || access.readPaths.has(path)) return
  throw new UndeclaredAccessError(`${access.commandType} reads ${path}, which listReads omits`)
}

export function requireWriteAccess(access: RecordAccess, path: string): void {
  if (access.targetPaths.has(path)) return
  throw new UndeclaredAccessError(`${access.commandType} writes ${path}, which listTargets omits`)
}
