import { getToken } from './session'

const END_THRESHOLD_PX = 80

export function getElement<Type extends HTMLElement>(id: string, type: new () => Type): Type {
  const element = document.getElementById(id)
  if (element instanceof type) return element
  throw new Error(`The page has no ${type.name} with the id ${id}`)
}

const historyElement = getElement('history', HTMLDivElement)

/** Shows the start form, or the conversation once there is one. */
export function showCurrentView(): void {
  const hasConversation = getToken() !== ''
  getElement('start', HTMLFormElement).hidden = hasConversation
  getElement('composer', HTMLFormElement).hidden = !hasConversation
  historyElement.hidden = !hasConversation
}

export function focusFirstField(): void {
  getElement(getToken() === '' ? 'name' : 'text', HTMLElement).focus()
}

export function scrollToEnd(): void {
  historyElement.scrollTop = historyElement.scrollHeight
}

/** Runs `change`, and keeps the newest message in view unless the visitor has scrolled up. */
export function keepScrolledToEnd(change: () => void): void {
  const { scrollHeight, scrollTop, clientHeight } = historyElement
  change()
  if (scrollHeight - scrollTop - clientHeight < END_THRESHOLD_PX) scrollToEnd()
}

/** An empty `text` hides the notice. */
export function showNotice(text: string): void {
  const notice = getElement('notice', HTMLParagraphElement)
  if (notice.textContent !== text) keepScrolledToEnd(() => (notice.textContent = text))
}
