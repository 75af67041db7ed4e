import type { VisitorMessage } from '@domain/chat/visitorMessage'
import { getErrorMessage, postMessage } from './api'
import { createElement } from './createElement'
import { addFailedText, removeFailedText } from './draft'
import { createBubble } from './messageElements'
import { showMessages } from './messageLog'
import { recordActivity } from './polling'
import { getElement, scrollToEnd } from './view'

/** Requests are serialised, so that the server receives the messages in order. */
let lastRequest = Promise.resolve()

/** Shows a text or a file at once, and sends it. A retry keeps the id, so it makes no duplicate. */
export function queueMessage(content: string | File): void {
  // `randomUUID` is missing where the shop's site is not served over HTTPS.
  const id = crypto.getRandomValues(new Uint32Array(4)).join('-')
  const element = createElement('div', { className: 'message own' })
  const caption = createElement('div', { className: 'caption' })

  function showFailure(error: unknown): void {
    if (typeof content === 'string') addFailedText(id, content)
    caption.classList.add('failed')
    caption.textContent = `Not sent. ${getErrorMessage(error)}`
    caption.append(
      createElement('button', { className: 'link', textContent: 'Retry', onclick: sendMessage }),
    )
    scrollToEnd()
  }

  function showStoredMessage({ message }: { message: VisitorMessage }): void {
    element.remove()
    showMessages([message])
    scrollToEnd()
    recordActivity()
  }

  function sendMessage(): void {
    removeFailedText(id)
    caption.classList.remove('failed')
    caption.textContent = 'Sending…'
    lastRequest = lastRequest
      .then(() => postMessage(id, content))
      .then(showStoredMessage, showFailure)
  }

  element.append(createBubble(typeof content === 'string' ? content : content.name), caption)
  getElement('unsent', HTMLDivElement).append(element)
  sendMessage()
  scrollToEnd()
}
