/** Browser code: loads history, polls for replies, and talks to the embed script. */
export const POLLING_SCRIPT = String.raw`
const ACTIVE_INTERVAL_MS = 3_000
const IDLE_INTERVAL_MS = 30_000
const IDLE_TIMEOUT_MS = 300_000
const earlierButton = document.getElementById('earlier')
const closeButton = document.getElementById('close')
const isInPanel = new URLSearchParams(location.search).has('panel')
let isPanelOpen = !isInPanel
let lastActivityAt = Date.now()
// Only polls advance it: a reply may be older than a message that the visitor has just sent.
let polledUntil
let unreadCount = 0
let isPolling = false
let hasPollError = false
let pollTimer

function schedulePoll(delayMs) {
  clearTimeout(pollTimer)
  pollTimer = setTimeout(pollMessages, delayMs)
}

function recordActivity() {
  lastActivityAt = Date.now()
  schedulePoll(0)
}

// The shop's page learns only whether there is a conversation, and how many replies are unread.
function reportUnreadCount(newMessages = []) {
  const readUntil = Number(readSetting('readUntil'))
  const replies = newMessages.filter(({ staffName, sentAt }) => staffName !== null && sentAt > readUntil)
  unreadCount = isPanelOpen ? 0 : unreadCount + replies.length
  if (isPanelOpen && polledUntil) writeSetting('readUntil', polledUntil)
  if (isInPanel) parent.postMessage({ type: 'status', hasConversation: token !== '', unreadCount }, '*')
}

// Resolves with whether further new messages are waiting.
async function loadNewMessages() {
  const isFirstPage = polledUntil === undefined
  const query = isFirstPage ? {} : { after: polledUntil }
  const { messages, hasMore } = await fetchJson('messages', { query })
  polledUntil = messages.at(-1)?.sentAt ?? polledUntil ?? 0
  if (isFirstPage) earlierButton.hidden = !hasMore
  if (messages.length > 0) lastActivityAt = Date.now()
  reportUnreadCount(showMessages(messages))
  return hasMore && !isFirstPage
}

function endConversation() {
  forgetToken()
  polledUntil = undefined
  shownIds.clear()
  logElement.replaceChildren()
  showCurrentView()
  reportUnreadCount()
}

async function pollMessages() {
  if (isPolling || token === '' || document.hidden) return
  isPolling = true
  let hasMore = false
  try {
    hasMore = await loadNewMessages()
    if (hasPollError) showNotice('')
    hasPollError = false
  } catch (error) {
    hasPollError = true
    if (error.status === 401) endConversation()
    showNotice(error.message + (error.status === 401 ? ' You can start a new one.' : ' We’ll keep trying.'))
  }
  isPolling = false
  const isActive = isPanelOpen && Date.now() - lastActivityAt < IDLE_TIMEOUT_MS
  const intervalMs = isActive ? ACTIVE_INTERVAL_MS : IDLE_INTERVAL_MS
  schedulePoll(hasMore ? 0 : intervalMs)
}

earlierButton.addEventListener('click', async () => {
  const oldestElement = logElement.firstChild
  try {
    const query = { before: oldestElement.dataset.sentAt }
    const { messages, hasMore } = await fetchJson('messages', { query })
    earlierButton.hidden = !hasMore
    showMessages(messages)
    historyElement.scrollTop = oldestElement.offsetTop - historyElement.clientHeight / 2
  } catch (error) {
    showNotice(error.message)
  }
})

function requestClose() {
  if (isInPanel) parent.postMessage({ type: 'close' }, '*')
}

closeButton.hidden = !isInPanel
closeButton.addEventListener('click', requestClose)
addEventListener('keydown', ({ key }) => key === 'Escape' && requestClose())
addEventListener('message', ({ source, data }) => {
  if (source !== parent || data?.type !== 'panel') return
  isPanelOpen = data.isOpen === true
  reportUnreadCount()
  if (!isPanelOpen) return
  const firstField = token === '' ? startForm.elements.visitorName : composer.elements.text
  firstField.focus()
  scrollToEnd()
  recordActivity()
})
addEventListener('hashchange', () => location.reload())
addEventListener('online', recordActivity)
document.addEventListener('visibilitychange', recordActivity)

showCurrentView()
schedulePoll(0)
`
