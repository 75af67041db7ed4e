import { DAY_MS } from '@domain/core/values/time'

export const SENDER_QUOTA = { name: 'awayReplyToSender', maxCount: 1, windowMs: DAY_MS }

/** Keeps a flood of forged senders from using up the mailbox's own sending limit. */
export const BUSINESS_MAIL_QUOTA = { name: 'awayMail', maxCount: 200, windowMs: DAY_MS }
