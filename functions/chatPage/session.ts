import { createSettings } from './settings'

export const basePath = location.pathname.replace(/\/$/, '')
export const settings = createSettings(basePath)

// The token of a mailed link is not stored, so it does not replace a guest's conversation.
let token = location.hash.slice(1) || settings.read('token')

/** Empty until the visitor has a conversation. */
export function getToken(): string {
  return token
}

export function saveToken(newToken: string): void {
  token = newToken
  settings.write('token', token)
}

export function clearToken(): void {
  if (token === settings.read('token')) settings.write('token', '')
  history.replaceState(null, '', basePath + location.search)
  token = ''
}
