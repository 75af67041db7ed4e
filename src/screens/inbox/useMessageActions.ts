import { useCallback } from 'react'
import type { EmailMessage } from '@domain/inbox/records'
import { getReplyAddresses } from '@domain/mail/replyAddresses'
import type { SheetAction } from '@/components/ActionSheet'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { ThreadReply } from '@/screens/composer/useThreadReply'
import { useBusiness } from '@/store/hooks/useBusiness'

/** The result lists Reply, Reply all if the message has other recipients, and Forward. */
export function useMessageActions(
  addressReply: ThreadReply['addressReply'],
): (message: EmailMessage) => SheetAction[] {
  const navigation = useAppNavigation()
  const business = useBusiness()
  return useCallback(
    (message) => {
      const addresses = getReplyAddresses(message, business)
      const replyAll: SheetAction = {
        label: 'Reply all',
        icon: 'people-outline',
        onPress: () => addressReply(addresses, message.id),
      }
      return [
        {
          label: 'Reply',
          icon: 'arrow-undo-outline',
          onPress: () => addressReply({ ...addresses, cc: [] }, message.id),
        },
        ...(addresses.cc.length > 0 ? [replyAll] : []),
        {
          label: 'Forward',
          icon: 'arrow-redo-outline',
          onPress: () => navigation.navigate('EmailForward', { messageId: message.id }),
        },
      ]
    },
    [addressReply, business, navigation],
  )
}
