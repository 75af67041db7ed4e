/** Browser code: renders messages. Text reaches the page only through `textContent`. */
export const LOG_SCRIPT = String.raw`
const PREVIEW_MIMES = ['image/png', 'image/jpeg', 'image/gif', 'image/webp']
const historyElement = document.getElementById('history')
const logElement = document.getElementById('log')
const shownIds = new Set()

function createElement(tagName, className, text = '') {
  return Object.assign(document.createElement(tagName), { className, textContent: text })
}

function showNotice(text) {
  document.getElementById('notice').textContent = text
}

function scrollToEnd() {
  historyElement.scrollTop = historyElement.scrollHeight
}

function formatDay(timestamp) {
  const date = new Date(timestamp)
  if (date.toDateString() === new Date().toDateString()) return 'Today'
  return date.toLocaleDateString(undefined, { dateStyle: 'medium' })
}

function createMessageElement({ isOwn, text, caption, fileButtons = [] }) {
  const bubble = createElement('div', 'bubble')
  if (text) bubble.append(Object.assign(createElement('p', '', text), { dir: 'auto' }))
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
  const { scrollHeight, scrollTop, clientHeight } = historyElement
  const wasAtEnd = scrollHeight - scrollTop - clientHeight < 80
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
