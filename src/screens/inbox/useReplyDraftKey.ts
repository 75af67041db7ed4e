import { useHasDraft } from '@/store/hooks/useHasDraft'

interface ReplyDraftKey {
  draftKey: string
  /** Version 1 kept a reply to all under a key of its own, without its recipients. */
  isToAll: boolean
}

export function useReplyDraftKey(threadId: string): ReplyDraftKey {
  const isToAll = useHasDraft(`emailReply/${threadId}/all`)
  return { draftKey: `emailReply/${threadId}/${isToAll ? 'all' : 'sender'}`, isToAll }
}
