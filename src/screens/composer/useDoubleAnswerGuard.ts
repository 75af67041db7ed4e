import { useEffect, useRef, useState } from 'react'
import { Keyboard } from 'react-native'
import { z } from 'zod'
import { useDisclosure } from '../../components/useDisclosure'
import type { DraftStore } from '../../store/DraftStore'
import { useBusiness } from '../../store/hooks/useBusiness'
import { useSession } from '../../store/hooks/useSession'

const markerSchema = z.object({ seenAt: z.number() })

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
  /** If false, the draft counts as begun when the composer opened, not at the first keystroke. */
  isThreadVisible: boolean
}

export interface DoubleAnswerGuard {
  /** Opens the sheet and returns true if a message is unseen. Those messages then count as seen. */
  showUnseenMessages: () => boolean
  /** Spread it into an `UnseenMessagesSheet`. */
  sheet: { messages: GuardedMessage[]; isOpen: boolean; onClose: () => void }
}

function getMarkerKey(draftKey: string): string {
  return `${draftKey}/seen`
}

function findSeenAt(drafts: DraftStore, scope: string, draftKey: string): number | undefined {
  return markerSchema.safeParse(drafts.find(scope, getMarkerKey(draftKey))).data?.seenAt
}

/** Without `seenAt`, it removes the marker. */
function saveSeenAt(drafts: DraftStore, scope: string, draftKey: string, seenAt?: number): void {
  const values = seenAt === undefined ? {} : { seenAt }
  // If storage is full, saving the draft itself reports it.
  drafts.save(scope, getMarkerKey(draftKey), values).catch(() => undefined)
}

/**
 * Finds the messages that arrived since a draft was begun. The time of the last seen message is
 * stored beside the draft for as long as that exists, so it survives a restart.
 */
export function useDoubleAnswerGuard({
  draftKey,
  messages,
  isThreadVisible,
}: GuardOptions): DoubleAnswerGuard {
  const { drafts } = useSession()
  const scope = useBusiness().id
  const { isOpen, onOpen, onClose } = useDisclosure()
  const [shownMessages, setShownMessages] = useState<GuardedMessage[]>([])
  const latestAt = messages && Math.max(0, ...messages.map((message) => message.createdAt))
  const seenAtWithoutDraft = useRef<number>(undefined)

  useEffect(() => {
    if (isThreadVisible || seenAtWithoutDraft.current === undefined) {
      seenAtWithoutDraft.current = latestAt
    }
    function syncMarker(): void {
      const seenAt = findSeenAt(drafts, scope, draftKey) ?? seenAtWithoutDraft.current
      saveSeenAt(drafts, scope, draftKey, drafts.find(scope, draftKey) && seenAt)
    }
    syncMarker()
    return drafts.state.subscribe(syncMarker)
  }, [drafts, scope, draftKey, latestAt, isThreadVisible])

  function showUnseenMessages(): boolean {
    const seenAt = findSeenAt(drafts, scope, draftKey) ?? seenAtWithoutDraft.current ?? Infinity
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
