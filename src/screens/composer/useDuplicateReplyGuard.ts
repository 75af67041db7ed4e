import { useEffect, useRef, useState } from 'react'
import { Keyboard } from 'react-native'
import { useDisclosure } from '@/components/useDisclosure'
import type { DraftStore } from '@/store/DraftStore'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'

/** A message of a customer or a colleague. */
export interface GuardedMessage {
  id: string
  authorName: string
  text: string
  /** The server's time, so the guard does not depend on the phone's clock. */
  createdAt: number
}

interface GuardOptions {
  /** The key of the guarded draft in the `DraftStore`. */
  draftKey: string
  /** The thread's messages without the user's own. Undefined until the thread has loaded. */
  messages: GuardedMessage[] | undefined
}

export interface DuplicateReplyGuard {
  /** Opens the sheet and returns true if a message is unseen. Those messages then count as seen. */
  showUnseenMessages: () => boolean
  /** Spread it into an `UnseenMessagesSheet`. */
  sheet: { messages: GuardedMessage[]; isOpen: boolean; onClose: () => void }
}

/** Does nothing while there is no draft. */
function saveSeenAt(drafts: DraftStore, scope: string, draftKey: string, seenAt?: number): void {
  const draft = drafts.find(scope, draftKey)
  // If storage is full, saving the typed text reports it.
  if (draft) drafts.save(scope, draftKey, { ...draft, seenAt }).catch(() => undefined)
}

/**
 * Finds the messages received since a draft was created. The time of the last seen message is
 * stored with the draft, so it survives a restart.
 */
export function useDuplicateReplyGuard({ draftKey, messages }: GuardOptions): DuplicateReplyGuard {
  const { drafts } = useSession()
  const scope = useBusiness().id
  const { isOpen, onOpen, onClose } = useDisclosure()
  const [shownMessages, setShownMessages] = useState<GuardedMessage[]>([])
  const latestAt = messages && Math.max(0, ...messages.map((message) => message.createdAt))
  const seenAtWithoutDraft = useRef<number>(undefined)

  useEffect(() => {
    seenAtWithoutDraft.current = latestAt
    function initializeSeenAt(): void {
      if (drafts.find(scope, draftKey)?.seenAt !== undefined) return
      saveSeenAt(drafts, scope, draftKey, seenAtWithoutDraft.current)
    }
    initializeSeenAt()
    return drafts.state.subscribe(initializeSeenAt)
  }, [drafts, scope, draftKey, latestAt])

  function showUnseenMessages(): boolean {
    const seenAt = drafts.find(scope, draftKey)?.seenAt ?? seenAtWithoutDraft.current ?? Infinity
    const unseenMessages = (messages ?? []).filter((message) => message.createdAt > seenAt)
    if (unseenMessages.length === 0) return false
    seenAtWithoutDraft.current = latestAt
    saveSeenAt(drafts, scope, draftKey, latestAt)
    setShownMessages(unseenMessages.sort((first, second) => first.createdAt - second.createdAt))
    Keyboard.dismiss()
    onOpen()
    return true
  }

  return { showUnseenMessages, sheet: { messages: shownMessages, isOpen, onClose } }
}
