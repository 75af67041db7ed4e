import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/core/values/time'
import type { Quota } from '@functions/core/limits/quota'

/** For each client address. */
export const VISITOR_QUOTA: Quota = {
  name: 'chatVisitors',
  maxCount: 10,
  windowMs: HOUR_MS,
  message: 'Too many chats were started from your network. Please try again later.',
}

/** For each conversation. */
export const MESSAGE_QUOTA: Quota = {
  name: 'chatMessages',
  maxCount: 30,
  windowMs: 5 * MINUTE_MS,
  message: 'You are sending messages very quickly. Please wait a few minutes.',
}

/** For each client address, so that starting more conversations allows no more storage. */
export const FILE_QUOTA: Quota = {
  name: 'chatFiles',
  maxCount: 20,
  windowMs: DAY_MS,
  message: 'You have sent a lot of files today. Please try again tomorrow.',
}
