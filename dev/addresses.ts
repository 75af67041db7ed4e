import { FUNCTIONS_REGION } from '@domain/core/functionsOrigin'

export const PROJECT_ID = 'demo-tilldesk'
export const LOOPBACK_HOST = '127.0.0.1'

/** The first three are also in `firebase.dev.json`. */
export const BACKEND_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 1025,
  mailCatcher: 1080,
  standIns: 5050,
  grpcProxy: 5051,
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
