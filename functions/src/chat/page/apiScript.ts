/** Browser code: the visitor's token and the requests that carry it. */
export const API_SCRIPT = String.raw`
const basePath = location.pathname.replace(/\/$/, '')

// A browser may deny storage to an embedded page. The chat then lasts as long as the page.
function readSetting(name) {
  try {
    return localStorage.getItem(basePath + '/' + name) ?? ''
  } catch {
    return ''
  }
}

function writeSetting(name, value) {
  try {
    localStorage.setItem(basePath + '/' + name, value)
  } catch {}
}

// The token of a mailed link is not stored, so it does not replace a guest's conversation.
let token = location.hash.slice(1) || readSetting('token')

function forgetToken() {
  if (token === readSetting('token')) writeSetting('token', '')
  history.replaceState(null, '', basePath)
  token = ''
}

// Rejects with an error whose message the visitor can read, and with the HTTP status if any.
async function sendRequest(resource, { query = {}, json, file } = {}) {
  const body = file ?? (json && JSON.stringify(json))
  const response = await fetch(basePath + '/' + resource + '?' + new URLSearchParams(query), {
    method: body ? 'POST' : 'GET',
    headers: {
      Authorization: 'Bearer ' + token,
      'Content-Type': file ? 'application/octet-stream' : 'application/json',
    },
    body,
    signal: resource === 'files' ? null : AbortSignal.timeout(30_000),
  }).catch(() => {
    throw new Error('No connection.')
  })
  if (response.ok) return response
  const { error } = response.status < 500 ? await response.json().catch(() => ({})) : {}
  // A validation message starts with the field's name and ends with its value.
  const message = error?.replace(/^\w+: | \(received .*$/g, '') ?? 'Something went wrong.'
  throw Object.assign(new Error(message), { status: response.status })
}

async function fetchJson(resource, options) {
  return (await sendRequest(resource, options)).json()
}
`
