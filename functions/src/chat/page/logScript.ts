/** Browser code: renders messages. Text reaches the page only through `textContent`. */
export const LOG_SCRIPT = String.raw`
const PREVIEW_MIMES = ['image/png', 'image/jpeg', 'image/gif', 'image/webp']
const URL_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)])/
const END_THRESHOLD_PX = 80
const historyElement = document.getElementById('history')
const logElement = document.getElementById('log')
const shownIds = new Set()

function createElement(tagName, className, text = '') {
  return Object.assign(document.createElement(tagName), { className, textContent: text })
}

function isScrolledToEnd() {
  const { scrollHeight, scrollTop, clientHeight } = historyElement
  return scrollHeight - scrollTop - clientHeight < END_THRESHOLD_PX
}

function showNotice(text) {
  const wasAtEnd = isScrolledToEnd()
  document.getElementById('notice').textContent = text
  if (wasAtEnd) scrollToEnd()
}

function scrollToEnd() {
  historyElement.scrollTop = historyElement.scrollHeight
}

function formatDay(timestamp) {
  const date = new Date(timestamp)
  if (date.toDateString() === new Date().toDateString()) return 'Today'
  return date.toLocaleDateString(undefined, { dateStyle: 'medium' })
}

function createParagraph(text) {
  const paragraph = Object.assign(createElement('p', ''), { dir: 'auto' })
  // The pattern has one capturing group, so the parts at odd indexes are the URLs.
  text.split(URL_PATTERN).forEach((part, index) => {
    if (index % 2 === 0) return paragraph.append(createElement('span', '', part))
    const attributes = { href: part, target: '_blank', rel: 'noopener noreferrer' }
    paragraph.append(Object.assign(createElement('a', '', part), attributes))
  })
  return paragraph
}

function createMessageElement({ isOwn, text, caption, fileButtons = [] }) {
  const bubble = createElement('div', 'bubble')
  if (text) bubble.append(createParagraph(text))
  bubble.append(...fileButtons)
  const element = createElement('div', isOwn ? 'message own' : 'message')
  element.append(bubble, createElement('div', 'caption', caption))
  return element
}

function createFileButton(messageId, { id: attachmentId, fileName, mime }) {
  let objectUrl
  async function loadObjectUrl() {
    if (objectUrl) return objectUrl
    const response = await sendRequest('files', { query: { messageId, attachmentId } })
    objectUrl = URL.createObjectURL(await response.blob())
    return objectUrl
  }

  const button = createElement('button', 'file', fileName)
  button.setAttribute('aria-label', 'Download ' + fileName)
  button.addEventListener('click', () =>
    loadObjectUrl().then(
      (href) => Object.assign(createElement('a', ''), { href, download: fileName }).click(),
      (error) => showNotice(error.message),
    ),
  )
  if (PREVIEW_MIMES.includes(mime)) {
    const image = Object.assign(createElement('img', ''), { alt: '' })
    button.prepend(image)
    loadObjectUrl().then(
      (url) => (image.src = url),
      () => image.remove(),
    )
  }
  return button
}

function insertMessage({ id, text, sentAt, staffName, attachments }) {
  const time = new Date(sentAt).toLocaleTimeString(undefined, { timeStyle: 'short' })
  const element = createMessageElement({
    isOwn: staffName === null,
    text,
    caption: (staffName ?? 'You') + ' · ' + time,
    fileButtons: attachments.map((attachment) => createFileButton(id, attachment)),
  })
  element.prepend(createElement('div', 'day', formatDay(sentAt)))
  element.dataset.sentAt = sentAt
  const successor = [...logElement.children].find((other) => Number(other.dataset.sentAt) > sentAt)
  logElement.insertBefore(element, successor ?? null)
  shownIds.add(id)
}

// Inserts the messages that are not shown yet in the order of sentAt, and returns those.
function showMessages(messages) {
  const wasAtEnd = isScrolledToEnd()
  const newMessages = messages.filter(({ id }) => !shownIds.has(id))
  newMessages.forEach(insertMessage)

  let previousDay
  for (const element of logElement.children) {
    const day = formatDay(Number(element.dataset.sentAt))
    const separator = element.firstChild
    if (separator.textContent !== day) separator.textContent = day
    separator.hidden = day === previousDay
    previousDay = day
  }
  if (wasAtEnd && newMessages.length > 0) scrollToEnd()
  return newMessages
}
`
