import { useStore } from 'zustand'
import { isAnswerable, type MailMessage } from '@domain/mail/records'
import { useBusiness } from '@/store/hooks/useBusiness'
import type { ListState } from '@/store/hooks/useRecordList'
import { useSession } from '@/store/hooks/useSession'

/** A version 1 draft holds no recipients, only the time of the last message that its author saw. */
function useVersionOneSeenAt(draftKey: string): number | undefined {
  const { drafts } = useSession()
  const businessId = useBusiness().id
  return useStore(drafts.state, () => {
    const draft = drafts.find(businessId, draftKey)
    return draft && !draft.initialValues ? (draft.seenAt ?? Infinity) : undefined
  })
}

/** Whether the draft cannot open yet, because its recipients come from messages that are loading. */
export function useIsDraftWaiting(draftKey: string, messages: ListState<MailMessage>): boolean {
  const isVersionOne = useVersionOneSeenAt(draftKey) !== undefined
  return isVersionOne && messages.status === 'loading'
}

/** The one of `messages`, newest first, from which the reply `draftKey` takes its recipients. */
export function useAnsweredMessage<M extends MailMessage>(
  draftKey: string,
  messages: M[],
): M | undefined {
  const { userId } = useSession()
  const seenAt = useVersionOneSeenAt(draftKey) ?? Infinity
  return messages
    .filter(({ createdAt, authorId }) => createdAt <= seenAt || authorId === userId)
    .find(isAnswerable)
}
