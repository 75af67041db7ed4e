import type { EmailMessage } from '@domain/inbox/records'
import { getReplyAddresses } from '@domain/mail/replyAddresses'
import type { SheetAction } from '@/components/ActionSheet'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness } from '@/store/hooks/useBusiness'

interface ReplyActions {
  reply: SheetAction
  /** Undefined if the message has no other recipients. */
  replyAll: SheetAction | undefined
  forward: SheetAction
}

export function getReplyDraftKey(threadId: string, isToAll: boolean): string {
  return `emailReply/${threadId}/${isToAll ? 'all' : 'sender'}`
}

export function useReplyActions(message: EmailMessage): ReplyActions {
  const navigation = useAppNavigation()
  const { cc } = getReplyAddresses(message, useBusiness())
  const { id: messageId, threadId } = message

  function openReply(isToAll: boolean): void {
    navigation.navigate('EmailReply', { threadId, messageId, isToAll })
  }

  return {
    reply: { label: 'Reply', icon: 'arrow-undo', onPress: () => openReply(false) },
    replyAll:
      cc.length > 0
        ? { label: 'Reply all', icon: 'people', onPress: () => openReply(true) }
        : undefined,
    forward: {
      label: 'Forward',
      icon: 'arrow-redo',
      onPress: () => navigation.navigate('EmailForward', { messageId }),
    },
  }
}
