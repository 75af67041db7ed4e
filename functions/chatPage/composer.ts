import { saveDraft } from './draft'
import { queueMessage } from './queueMessage'
import { getElement, showNotice } from './view'

const BYTES_PER_MEGABYTE = 1024 * 1024

const textField = getElement('text', HTMLTextAreaElement)
const fileField = getElement('file', HTMLInputElement)

function sendTypedText(event: Event): void {
  event.preventDefault()
  const text = textField.value.trim()
  if (text !== '') queueMessage(text)
  textField.value = ''
  saveDraft()
  textField.focus()
}

function sendPickedFile(): void {
  const file = fileField.files?.[0]
  fileField.value = ''
  if (!file) return
  const maxBytes = Number(fileField.dataset.maxBytes)
  if (file.size > maxBytes) {
    return showNotice(`“${file.name}” is larger than ${maxBytes / BYTES_PER_MEGABYTE} MB.`)
  }
  showNotice('')
  queueMessage(file)
}

export function setUpComposer(): void {
  getElement('composer', HTMLFormElement).addEventListener('submit', sendTypedText)
  textField.addEventListener('keydown', (event) => {
    if (event.key === 'Enter' && !event.shiftKey && !event.isComposing) sendTypedText(event)
  })
  getElement('attach', HTMLButtonElement).addEventListener('click', () => fileField.click())
  fileField.addEventListener('change', sendPickedFile)
}
