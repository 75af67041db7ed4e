import { settings } from './session'
import { getElement } from './view'

const textField = getElement('text', HTMLTextAreaElement)
const failedTextsById = new Map<string, string>()

/** A failed text is part of the draft, so it returns to the composer on the visitor's next page. */
export function saveDraft(): void {
  const texts = [...failedTextsById.values(), textField.value]
  settings.write('draft', texts.filter((text) => text !== '').join('\n'))
}

export function addFailedText(messageId: string, text: string): void {
  failedTextsById.set(messageId, text)
  saveDraft()
}

export function removeFailedText(messageId: string): void {
  if (failedTextsById.delete(messageId)) saveDraft()
}

export function setUpDraft(): void {
  textField.value = settings.read('draft')
  textField.addEventListener('input', saveDraft)
}
