import { FUNCTIONS_REGION } from '@domain/core/functionsOrigin'

export const PROJECT_ID = 'demo-tilldesk'
export const LOOPBACK_HOST = '127.0.0.1'

/** Moves every port, so that a second checkout can run a backend of its own. */
const PORT_OFFSET = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0)

export const BACKEND_PORTS = {
  auth: 9099 + PORT_OFFSET,
  firestore: 8080 + PORT_OFFSET,
  functions: 5001 + PORT_OFFSET,
  smtp: 1025 + PORT_OFFSET,
  mailCatcher: 1080 + PORT_OFFSET,
  standIns: 5050 + PORT_OFFSET,
  grpcProxy: 5051 + PORT_OFFSET,
  mailboxImap: 5056 + PORT_OFFSET,
  mailboxSmtp: 5057 + PORT_OFFSET,
  mailboxIssuer: 5058 + PORT_OFFSET,
}
/** The ports for the Firebase SDK under Node, which reaches Firestore through `startGrpcProxy`. */
export const NODE_CLIENT_PORTS = { ...BACKEND_PORTS, firestore: BACKEND_PORTS.grpcProxy }
export const METRO_PORT = 8081

export const MAIL_CATCHER_ORIGIN = `http://${LOOPBACK_HOST}:${BACKEND_PORTS.mailCatcher}`
export const STAND_IN_ORIGIN = `http://${LOOPBACK_HOST}:${BACKEND_PORTS.standIns}`

export function getEmulatedFunctionsOrigin(
  host = LOOPBACK_HOST,
  port = BACKEND_PORTS.functions,
): string {
  return `http://${host}:${port}/${PROJECT_ID}/${FUNCTIONS_REGION}`
}
