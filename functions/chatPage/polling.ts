import { getErrorMessage, postReadReceipt, RequestError } from './api'
import { clearHistory, loadNewMessages } from './history'
import { listShownMessages } from './messageLog'
import { isPanelOpen, reportUnreadCount } from './panel'
import { clearToken, getToken } from './session'
import { showCurrentView, showNotice } from './view'

const ACTIVE_INTERVAL_MS = 3000
const IDLE_INTERVAL_MS = 30_000
const IDLE_TIMEOUT_MS = 300_000

let lastActivityAt = Date.now()
let isPolling = false
let hasPollError = false
let pollTimer: number | undefined
let reportedReplyId: string | undefined

function schedulePoll(delayMs: number): void {
  window.clearTimeout(pollTimer)
  pollTimer = window.setTimeout(pollMessages, delayMs)
}

/** Polls at once, and then at the short interval until the visitor is idle. */
export function recordActivity(): void {
  lastActivityAt = Date.now()
  schedulePoll(0)
}

function handlePollError(error: unknown): void {
  if (error instanceof RequestError && error.status === 401) {
    clearToken()
    clearHistory()
    showCurrentView()
    showNotice(`${error.message} You can start a new one.`)
  } else {
    showNotice(`${getErrorMessage(error)} We’ll keep trying.`)
  }
}

/** The server mails a member only the replies that this page has not shown. */
async function reportReadReplies(): Promise<void> {
  const reply = listShownMessages()
    .filter(({ staffName }) => staffName !== null)
    .at(-1)
  if (!reply || reply.id === reportedReplyId || !isPanelOpen() || document.hidden) return
  await postReadReceipt(reply.sentAt)
  reportedReplyId = reply.id
}

async function pollMessages(): Promise<void> {
  if (isPolling || getToken() === '' || document.hidden) return
  isPolling = true
  let hasMore = false
  try {
    const shownCount = listShownMessages().length
    hasMore = await loadNewMessages()
    if (listShownMessages().length > shownCount) lastActivityAt = Date.now()
    await reportReadReplies()
    if (hasPollError) showNotice('')
    hasPollError = false
  } catch (error) {
    hasPollError = true
    handlePollError(error)
  }
  isPolling = false
  reportUnreadCount()
  const isActive = isPanelOpen() && Date.now() - lastActivityAt < IDLE_TIMEOUT_MS
  const intervalMs = isActive ? ACTIVE_INTERVAL_MS : IDLE_INTERVAL_MS
  schedulePoll(hasMore ? 0 : intervalMs)
}
