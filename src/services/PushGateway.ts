import type { PushPayload } from '@domain/push/payload'

export interface PushGateway {
  /** Asks for permission if the user has not decided yet. Resolves with null if it is denied. */
  register(): Promise<string | null>
  /** Checks the permission without asking. */
  isPermissionDenied(): Promise<boolean>
  /** Removes the delivered notifications from the tray. */
  dismissAll(): Promise<void>
  /** `handler` decides whether a push that arrives in the foreground shows a banner. */
  onReceive(handler: (payload: PushPayload) => boolean): () => void
  /** A tap from before the subscription, such as the one that started the app, is delivered once. */
  onOpen(handler: (payload: PushPayload) => void): () => void
}
