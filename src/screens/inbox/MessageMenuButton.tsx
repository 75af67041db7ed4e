import type { ReactElement } from 'react'
import type { EmailMessage } from '@domain/inbox/records'
import { ActionSheet } from '@/components/ActionSheet'
import { IconButton } from '@/components/IconButton'
import { useDisclosure } from '@/components/useDisclosure'
import { useReplyActions } from './useReplyActions'

interface MessageMenuButtonProps {
  message: EmailMessage
}

export function MessageMenuButton({ message }: MessageMenuButtonProps): ReactElement {
  const menu = useDisclosure()
  const { reply, replyAll, forward } = useReplyActions(message)
  return (
    <>
      <IconButton
        label="Message actions"
        icon="ellipsis-vertical"
        color="secondary"
        onPress={menu.onOpen}
      />
      <ActionSheet
        {...menu}
        title="Message"
        actions={replyAll ? [reply, replyAll, forward] : [reply, forward]}
      />
    </>
  )
}
