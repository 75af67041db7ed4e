import type { PushMessage } from '@domain/push/payload'
import type { DeviceToken } from '@domain/push/records'

/** `unregistered` means that the token is no longer valid. Any other failure rejects. */
export type PushResult = 'sent' | 'unregistered'

export interface PushSender {
  send(token: string, message: PushMessage): Promise<PushResult>
}

declare module '@functions/core/server' {
  interface ServerAdapters {
    pushSenders: Record<DeviceToken['platform'], PushSender>
  }
}
