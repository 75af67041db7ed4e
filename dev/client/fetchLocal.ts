type LocalRequest = Omit<RequestInit, 'headers'> & { headers?: Record<string, string> }

/**
 * `fetch` on a connection of its own. The local servers close an idle connection after five seconds,
 * which a busy test process would notice only by a failed request.
 */
export function fetchLocal(url: string, request: LocalRequest = {}): Promise<Response> {
  return fetch(url, { ...request, headers: { ...request.headers, Connection: 'close' } })
}
