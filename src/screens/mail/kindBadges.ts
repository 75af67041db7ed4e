import type { MailMessage } from '@domain/mail/records'
import type { BadgeProps } from '@/components/Badge'

export const KIND_BADGES: Record<MailMessage['kind'], BadgeProps | undefined> = {
  normal: undefined,
  autoReply: { label: 'Automatic reply', tone: 'neutral' },
  bounce: { label: 'Bounce', tone: 'red' },
}
