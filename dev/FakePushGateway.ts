import type { PushPayload } from '@domain/push/payload'
import type { PushGateway } from '@/services/PushGateway'

/** Stands in for the system's notifications. */
export class FakePushGateway implements PushGateway {
  readonly token: string
  isDenied = false
  /** The notifications in the tray. */
  deliveredPayloads: PushPayload[] = []
  private readonly receiveHandlers = new Set<(payload: PushPayload) => boolean>()
  private openHandler: ((payload: PushPayload) => void) | undefined
  private unhandledTap: PushPayload | undefined

  constructor(token: string) {
    this.token = token
  }

  async register(): Promise<string | null> {
    return this.isDenied ? null : this.token
  }

  async isPermissionDenied(): Promise<boolean> {
    return this.isDenied
  }

  async dismissAll(): Promise<void> {
    this.deliveredPayloads = []
  }

  onReceive(handler: (payload: PushPayload) => boolean): () => void {
    this.receiveHandlers.add(handler)
    return () => void this.receiveHandlers.delete(handler)
  }

  onOpen(handler: (payload: PushPayload) => void): () => void {
    this.openHandler = handler
    if (this.unhandledTap) this.emitOpen(this.unhandledTap)
    return () => {
      this.openHandler = undefined
    }
  }

  /** Delivers a push in the foreground, and returns whether its banner shows. */
  emitReceive(payload: PushPayload): boolean {
    const isShown = [...this.receiveHandlers].every((handler) => handler(payload))
    if (isShown) this.deliveredPayloads.push(payload)
    return isShown
  }

  /** Taps a notification. */
  emitOpen(payload: PushPayload): void {
    this.unhandledTap = this.openHandler ? undefined : payload
    this.openHandler?.(payload)
  }
}
