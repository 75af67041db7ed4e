import { fetchMessages, getErrorMessage } from './api'
import { clearMessages, getOldestEntry, showMessages } from './messageLog'
import { getElement, showNotice } from './view'

const earlierButton = getElement('earlier', HTMLButtonElement)
/** Sending does not advance it: a reply may be older than a message that was just sent. */
let loadedUntil: number | undefined

/** Resolves with whether further new messages are waiting. */
export async function loadNewMessages(): Promise<boolean> {
  const after = loadedUntil
  const { messages, hasMore } = await fetchMessages(after === undefined ? after : ['after', after])
  loadedUntil = messages.at(-1)?.sentAt ?? after ?? 0
  if (after === undefined) earlierButton.hidden = !hasMore
  showMessages(messages)
  return hasMore && after !== undefined
}

async function loadEarlierMessages(): Promise<void> {
  const oldestEntry = getOldestEntry()
  if (!oldestEntry) return
  const { messages, hasMore } = await fetchMessages(['before', oldestEntry.message.sentAt])
  earlierButton.hidden = !hasMore
  showMessages(messages)
  oldestEntry.element.scrollIntoView({ block: 'nearest' })
}

export function clearHistory(): void {
  loadedUntil = undefined
  clearMessages()
}

export function setUpHistory(): void {
  earlierButton.addEventListener('click', () =>
    loadEarlierMessages().catch((error: unknown) => showNotice(getErrorMessage(error))),
  )
}
