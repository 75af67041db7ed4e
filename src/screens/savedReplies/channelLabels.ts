import { replyChannelSchema, type ReplyChannel } from '@domain/savedReplies/records'
import type { BadgeProps } from '@/components/Badge'
import { listOptions } from '@/components/options'

export const CHANNEL_BADGES: Record<ReplyChannel, BadgeProps> = {
  ticket: { label: 'Tickets and email', tone: 'amber' },
  chat: { label: 'Chat', tone: 'blue' },
  sms: { label: 'SMS', tone: 'green' },
}

export const CHANNEL_OPTIONS = listOptions(replyChannelSchema.options, CHANNEL_BADGES)
