import type { MailThread } from '@domain/mailThreads/threadMessage'
import type { BadgeProps } from '@/components/Badge'

const FAILURE_MARK: BadgeProps = { label: 'Not delivered', tone: 'red' }
const DRAFT_MARK: BadgeProps = { label: 'Draft', tone: 'purple' }

/** The marks that the rows of tickets and of inbox threads share. */
export function listThreadMarks({ failedMessageIds }: MailThread, hasDraft: boolean): BadgeProps[] {
  return [...(failedMessageIds.length > 0 ? [FAILURE_MARK] : []), ...(hasDraft ? [DRAFT_MARK] : [])]
}
