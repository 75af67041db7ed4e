import { MAX_ATTACHMENT_BYTES } from '../../../../domain/attachments/limits'

/** Browser code: the start form and the composer. */
export const COMPOSER_SCRIPT = String.raw`
const MAX_FILE_BYTES = ${MAX_ATTACHMENT_BYTES}
const startForm = document.getElementById('start')
const composer = document.getElementById('composer')
const failedTextsById = new Map()
// Each message waits for the one before it, so that they arrive in order.
let sendQueue = Promise.resolve()

function showCurrentView() {
  startForm.hidden = token !== ''
  historyElement.hidden = composer.hidden = token === ''
}

// Shows the message at once. A retry calls post with the same id, so it makes no duplicate.
function queueMessage(text, post) {
  const id = crypto.getRandomValues(new Uint32Array(4)).join('-')
  const element = createMessageElement({ isOwn: true, text })

  function showFailure(error) {
    const retryButton = createElement('button', 'link', 'Retry')
    retryButton.addEventListener('click', sendMessage)
    const caption = createElement('div', 'caption failed', 'Not sent. ' + error.message)
    caption.append(retryButton)
    element.lastChild.replaceWith(caption)
    scrollToEnd()
  }

  function showStoredMessage({ message }) {
    element.remove()
    showMessages([message])
    scrollToEnd()
    recordActivity()
  }

  function sendMessage() {
    element.lastChild.replaceWith(createElement('div', 'caption', 'Sending…'))
    sendQueue = sendQueue.then(() => post(id)).then(showStoredMessage, showFailure)
  }

  document.getElementById('unsent').append(element)
  sendMessage()
  scrollToEnd()
}

// A failed text is part of the draft, so it returns to the composer on the visitor's next page.
function saveDraft() {
  const texts = [...failedTextsById.values(), composer.elements.text.value]
  writeSetting('draft', texts.filter(Boolean).join('\n'))
}

function queueText(text) {
  queueMessage(text, (id) => {
    failedTextsById.delete(id)
    saveDraft()
    return fetchJson('messages', { json: { id, text } }).catch((error) => {
      failedTextsById.set(id, text)
      saveDraft()
      throw error
    })
  })
}

startForm.addEventListener('submit', async (event) => {
  event.preventDefault()
  const { visitorName, email, text, submitButton } = startForm.elements
  for (const field of [visitorName, text]) field.value = field.value.trim()
  if (!startForm.reportValidity()) return
  submitButton.disabled = true
  try {
    const json = { name: visitorName.value, email: email.value || null }
    token = (await fetchJson('visitors', { json })).token
    writeSetting('token', token)
    showNotice('')
    showCurrentView()
    queueText(text.value)
    startForm.reset()
    composer.elements.text.focus()
  } catch (error) {
    showNotice(error.message)
  }
  submitButton.disabled = false
})

composer.addEventListener('submit', (event) => {
  event.preventDefault()
  const text = composer.elements.text.value.trim()
  if (text) queueText(text)
  composer.reset()
  saveDraft()
  composer.elements.text.focus()
})

composer.elements.text.value = readSetting('draft')
composer.elements.text.addEventListener('input', saveDraft)
composer.elements.text.addEventListener('keydown', (event) => {
  if (event.key !== 'Enter' || event.shiftKey || event.isComposing) return
  event.preventDefault()
  composer.requestSubmit()
})

document.getElementById('attach').addEventListener('click', () => composer.elements.file.click())
composer.elements.file.addEventListener('change', ({ target }) => {
  const [file] = target.files
  target.value = ''
  if (!file) return
  if (file.size > MAX_FILE_BYTES) {
    return showNotice('“' + file.name + '” is larger than ' + MAX_FILE_BYTES / 2 ** 20 + ' MB.')
  }
  showNotice('')
  queueMessage(file.name, (id) =>
    fetchJson('files', { file, query: { id, fileName: file.name, mime: file.type } }),
  )
})
`
