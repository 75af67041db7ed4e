import type { VisitorMessage } from '@domain/chat/visitorMessage'
import { createElement } from './createElement'
import { createBubble, createFileButton } from './messageElements'
import { getElement, keepScrolledToEnd } from './view'

interface LogEntry {
  message: VisitorMessage
  element: HTMLElement
  daySeparator: HTMLElement
}

const logElement = getElement('log', HTMLDivElement)
/** Oldest first. */
let entries: LogEntry[] = []

function formatDay(timestamp: number): string {
  const date = new Date(timestamp)
  if (date.toDateString() === new Date().toDateString()) return 'Today'
  return date.toLocaleDateString(undefined, { dateStyle: 'medium' })
}

function createEntry(message: VisitorMessage): LogEntry {
  const { id, text, sentAt, staffName, attachments } = message
  const time = new Date(sentAt).toLocaleTimeString(undefined, { timeStyle: 'short' })
  const fileButtons = attachments.map((attachment) => createFileButton(id, attachment))
  const daySeparator = createElement('div', { className: 'day' })
  const element = createElement('div', {
    className: staffName === null ? 'message own' : 'message',
  })
  element.append(
    daySeparator,
    createBubble(text, fileButtons),
    createElement('div', { className: 'caption', textContent: `${staffName ?? 'You'} · ${time}` }),
  )
  return { message, element, daySeparator }
}

/** The other elements stay where they are, so a screen reader announces only the new one. */
function insertMessage(message: VisitorMessage): void {
  const index = entries.filter((other) => other.message.sentAt < message.sentAt).length
  const entry = createEntry(message)
  logElement.insertBefore(entry.element, entries[index]?.element ?? null)
  entries.splice(index, 0, entry)
}

function updateDaySeparators(): void {
  let previousDay = ''
  for (const { message, daySeparator } of entries) {
    const day = formatDay(message.sentAt)
    if (daySeparator.textContent !== day) daySeparator.textContent = day
    daySeparator.hidden = day === previousDay
    previousDay = day
  }
}

/** Inserts those of `messages` that are not shown yet, in the order of `sentAt`. */
export function showMessages(messages: VisitorMessage[]): void {
  const newMessages = messages.filter(({ id }) => !entries.some(({ message }) => message.id === id))
  if (newMessages.length === 0) return
  keepScrolledToEnd(() => {
    newMessages.forEach(insertMessage)
    updateDaySeparators()
  })
}

export function getOldestEntry(): LogEntry | undefined {
  return entries[0]
}

export function listShownMessages(): VisitorMessage[] {
  return entries.map(({ message }) => message)
}

export function clearMessages(): void {
  entries = []
  logElement.replaceChildren()
}
