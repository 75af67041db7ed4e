import { z } from 'zod'
import { BACKEND_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../addresses'
import { TEST_PASSWORD, type TestLogin } from '../testLogins'
import { fetchLocal } from './fetchLocal'

export const AUTH_EMULATOR_ORIGIN = `http://${LOOPBACK_HOST}:${BACKEND_PORTS.auth}`
const DOCUMENTS_URL = `http://${LOOPBACK_HOST}:${BACKEND_PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`

/** A signed-in user of the local backend. */
export interface DevUser extends TestLogin {
  id: string
  idToken: string
}

async function sendJson(
  method: string,
  url: string,
  token: string,
  body: object,
): Promise<unknown> {
  const response = await fetchLocal(url, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  })
  if (!response.ok) throw new Error(`${method} ${url} failed: ${await response.text()}`)
  return response.json()
}

/** Calls an `accounts:<method>` endpoint of the Auth emulator with administrator rights. */
export function callAuthEmulator(method: string, body: object): Promise<unknown> {
  const url = `${AUTH_EMULATOR_ORIGIN}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=demo-key`
  return sendJson('POST', url, 'owner', body)
}

export async function signInUser(login: TestLogin): Promise<DevUser> {
  const credentials = { email: login.email, password: TEST_PASSWORD, returnSecureToken: true }
  const { localId, idToken } = z
    .object({ localId: z.string(), idToken: z.string() })
    .parse(await callAuthEmulator('signInWithPassword', credentials))
  return { ...login, id: localId, idToken }
}

/** Creates an account with the test password, and its profile. */
export async function createUser(login: TestLogin, isEmailVerified = true): Promise<DevUser> {
  const { email, displayName } = login
  await callAuthEmulator('signUp', {
    email,
    password: TEST_PASSWORD,
    emailVerified: isEmailVerified,
  })
  const user = await signInUser(login)
  await sendJson('PATCH', `${DOCUMENTS_URL}/users/${user.id}`, user.idToken, {
    fields: { email: { stringValue: email }, displayName: { stringValue: displayName } },
  })
  return user
}
