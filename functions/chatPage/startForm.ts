import { getErrorMessage, postVisitor } from './api'
import { queueMessage } from './queueMessage'
import { saveToken } from './session'
import { focusFirstField, getElement, showCurrentView, showNotice } from './view'

const form = getElement('start', HTMLFormElement)
const nameField = getElement('name', HTMLInputElement)
const emailField = getElement('email', HTMLInputElement)
const textField = getElement('first-text', HTMLTextAreaElement)
const startButton = getElement('start-button', HTMLButtonElement)

async function startConversation(event: Event): Promise<void> {
  event.preventDefault()
  for (const field of [nameField, textField]) field.value = field.value.trim()
  if (!form.reportValidity()) return
  startButton.disabled = true
  try {
    const { token } = await postVisitor(nameField.value, emailField.value || null)
    saveToken(token)
    showNotice('')
    showCurrentView()
    queueMessage(textField.value)
    form.reset()
    focusFirstField()
  } catch (error) {
    showNotice(getErrorMessage(error))
  }
  startButton.disabled = false
}

export function setUpStartForm(): void {
  form.addEventListener('submit', startConversation)
}
