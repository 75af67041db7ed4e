import type { EmbedEvent, PageEvent } from './frameEvents'
import { listShownMessages } from './messageLog'
import { getToken, settings } from './session'
import { focusFirstField, getElement, scrollToEnd } from './view'

/** Whether the embed script shows the page. On its own, the page counts as an open panel. */
const isEmbedded = new URLSearchParams(location.search).has('panel')
let isOpen = !isEmbedded

export function isPanelOpen(): boolean {
  return isOpen
}

function postPageEvent(event: PageEvent): void {
  if (isEmbedded) window.parent.postMessage(event, '*')
}

export function reportUnreadCount(): void {
  const replies = listShownMessages().filter(({ staffName }) => staffName !== null)
  const newestReply = replies.at(-1)
  if (isOpen && newestReply) settings.write('readUntil', String(newestReply.sentAt))
  const readUntil = Number(settings.read('readUntil'))
  const unreadCount = isOpen ? 0 : replies.filter(({ sentAt }) => sentAt > readUntil).length
  postPageEvent({ type: 'status', hasConversation: getToken() !== '', unreadCount })
}

export function setUpPanel(onOpen: () => void): void {
  if (!isEmbedded) return
  const closeButton = getElement('close', HTMLButtonElement)
  closeButton.hidden = false
  closeButton.addEventListener('click', () => postPageEvent({ type: 'close' }))
  window.addEventListener('keydown', ({ key }) => {
    if (key === 'Escape') postPageEvent({ type: 'close' })
  })
  window.addEventListener('message', ({ source, data }: MessageEvent<EmbedEvent | null>) => {
    if (source !== window.parent || data?.type !== 'panel') return
    isOpen = data.isOpen
    reportUnreadCount()
    if (!isOpen) return
    focusFirstField()
    scrollToEnd()
    onOpen()
  })
}
