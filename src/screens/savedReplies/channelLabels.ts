import {
  REPLY_CHANNEL_LABELS,
  replyChannelSchema,
  type ReplyChannel,
} from '@domain/savedReplies/records'
import type { BadgeProps } from '@/components/Badge'
import { listOptions } from '@/components/options'

export const CHANNEL_BADGES: Record<ReplyChannel, BadgeProps> = {
  ticket: { label: REPLY_CHANNEL_LABELS.ticket, tone: 'amber' },
  chat: { label: REPLY_CHANNEL_LABELS.chat, tone: 'blue' },
  sms: { label: REPLY_CHANNEL_LABELS.sms, tone: 'green' },
}

export const CHANNEL_OPTIONS = listOptions(replyChannelSchema.options, CHANNEL_BADGES)
