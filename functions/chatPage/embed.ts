// Runs on the shop's site: a button that opens the chat page in a frame.

import { createElement } from './createElement'
import embedStyles from './embed.css?bundle'
import type { EmbedEvent, PageEvent } from './frameEvents'
import { createSettings } from './settings'

const BUTTON_LABEL = 'Chat with us'

const scriptUrl = document.currentScript?.getAttribute('src') ?? ''
const pageUrl = new URL(scriptUrl.replace(/\/embed\.js.*$/, '?panel'), location.href)
const settings = createSettings(`tilldesk${pageUrl.pathname}`)
const button = createElement('button', { textContent: BUTTON_LABEL })
const frame = createElement('iframe', { title: 'Chat', hidden: true, src: pageUrl.href })

// A shadow root keeps the shop's styles out, and a constructed stylesheet passes its `style-src`.
const root = document.createElement('div').attachShadow({ mode: 'open' })
const styleSheet = new CSSStyleSheet()
styleSheet.replaceSync(embedStyles)
root.adoptedStyleSheets = [styleSheet]

function reportPanelState(): void {
  const event: EmbedEvent = { type: 'panel', isOpen: !frame.hidden }
  frame.contentWindow?.postMessage(event, pageUrl.origin)
}

function setPanelOpen(isOpen: boolean): void {
  frame.hidden = !isOpen
  button.hidden = isOpen
  if (frame.isConnected) reportPanelState()
  else root.append(frame)
  const visibleElement = isOpen ? frame : button
  visibleElement.focus()
}

function handlePageEvent(event: PageEvent): void {
  if (event.type === 'close') return setPanelOpen(false)
  const { unreadCount, hasConversation } = event
  const unreadLabel = `${unreadCount} new ${unreadCount === 1 ? 'message' : 'messages'}`
  button.textContent = unreadCount > 0 ? unreadLabel : BUTTON_LABEL
  settings.write('conversation', hasConversation ? 'started' : '')
}

button.addEventListener('click', () => setPanelOpen(true))
frame.addEventListener('load', reportPanelState)
window.addEventListener('message', ({ source, data }: MessageEvent<PageEvent>) => {
  if (source !== null && source === frame.contentWindow) handlePageEvent(data)
})

root.append(button)
// The frame loads before it is opened only for a visitor who may have a reply waiting.
if (settings.read('conversation')) root.append(frame)
document.body.append(root.host)
