import type { VisitorMessage } from '@domain/chat/visitorMessage'
import { fetchFile, getErrorMessage } from './api'
import { createElement } from './createElement'
import { showNotice } from './view'

const PREVIEW_MIMES = ['image/png', 'image/jpeg', 'image/gif', 'image/webp']
const URL_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)])/

function createParagraph(text: string): HTMLElement {
  // The pattern has one capturing group, so the parts at odd indexes are the URLs.
  const parts = text.split(URL_PATTERN).map((textContent, index) =>
    index % 2 === 0
      ? createElement('span', { textContent })
      : createElement('a', {
          textContent,
          href: textContent,
          target: '_blank',
          rel: 'noreferrer',
        }),
  )
  const paragraph = createElement('p', { dir: 'auto' })
  paragraph.append(...parts)
  return paragraph
}

export function createBubble(text: string, fileButtons: HTMLElement[] = []): HTMLElement {
  const bubble = createElement('div', { className: 'bubble' })
  if (text !== '') bubble.append(createParagraph(text))
  bubble.append(...fileButtons)
  return bubble
}

export function createFileButton(
  messageId: string,
  { id: attachmentId, fileName, mime }: VisitorMessage['attachments'][number],
): HTMLElement {
  let objectUrl: string | undefined

  async function loadObjectUrl(): Promise<string> {
    objectUrl ??= URL.createObjectURL(await fetchFile(messageId, attachmentId))
    return objectUrl
  }

  const button = createElement('button', { className: 'file', textContent: fileName })
  button.setAttribute('aria-label', `Download ${fileName}`)
  button.addEventListener('click', () =>
    loadObjectUrl().then(
      (href) => createElement('a', { href, download: fileName }).click(),
      (error: unknown) => showNotice(getErrorMessage(error)),
    ),
  )
  if (PREVIEW_MIMES.includes(mime)) {
    const image = createElement('img', { alt: '' })
    button.prepend(image)
    loadObjectUrl().then(
      (url) => (image.src = url),
      () => image.remove(),
    )
  }
  return button
}
