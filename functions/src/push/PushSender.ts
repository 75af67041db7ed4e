import type { PushMessage } from '../../../domain/push/payload'

/** `unregistered` means that the token is dead. Any other failure rejects. */
export type PushResult = 'sent' | 'unregistered'

export interface PushSender {
  send(token: string, message: PushMessage): Promise<PushResult>
}
