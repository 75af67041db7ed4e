import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { EmailMessage } from '@domain/inbox/records'
import { Button } from '@/components/Button'
import { Row } from '@/components/Stack'
import { useHasDraft } from '@/store/hooks/useHasDraft'
import { colors, spacing } from '@/theme'
import { getReplyDraftKey, useReplyActions } from './useReplyActions'

interface ReplyBarProps {
  message: EmailMessage
}

export function ReplyBar({ message }: ReplyBarProps): ReactElement {
  const { reply, replyAll, forward } = useReplyActions(message)
  const hasDraft = useHasDraft(getReplyDraftKey(message.threadId, false))
  const hasDraftToAll = useHasDraft(getReplyDraftKey(message.threadId, true))
  // Three buttons fit a narrow phone only without their icons.
  const layout = { isFlexible: true, ...(replyAll && { icon: undefined }) }
  return (
    <Row isWrapping style={styles.bar}>
      <Button variant="secondary" {...forward} {...layout} />
      {replyAll && (
        <Button
          variant="secondary"
          {...replyAll}
          {...layout}
          label={hasDraftToAll ? 'Finish reply all' : replyAll.label}
        />
      )}
      <Button {...reply} {...layout} label={hasDraft ? 'Finish reply' : reply.label} />
    </Row>
  )
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'stretch',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
})
