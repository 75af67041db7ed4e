// Node's fetch has one connection pool for all test files of a worker. The emulators close an idle
// connection after five seconds, which a worker that is busy compiling notices only by a failed request.
const { fetch } = globalThis

globalThis.fetch = (input, init = {}) => {
  const headers = new Headers(init.headers ?? input.headers)
  headers.set('Connection', 'close')
  return fetch(input, { ...init, headers })
}
