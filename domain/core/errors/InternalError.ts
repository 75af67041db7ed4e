/** A fault whose message may be logged, because it holds only names, ids and numbers. */
export class InternalError extends Error {
  constructor(message: string) {
    super(message)
    this.name = 'InternalError'
  }
}
