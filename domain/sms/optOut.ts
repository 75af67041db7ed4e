const STOP_KEYWORDS = [
  'STOP',
  'STOPALL',
  'UNSUBSCRIBE',
  'CANCEL',
  'END',
  'QUIT',
  'OPTOUT',
  'REVOKE',
]
const START_KEYWORDS = ['START', 'UNSTOP']

/** A keyword counts only on its own. */
export function parseOptOutKeyword(text: string): 'stop' | 'start' | undefined {
  const keyword = text.replace(/[\s.,!"'-]/g, '').toUpperCase()
  if (STOP_KEYWORDS.includes(keyword)) return 'stop'
  return START_KEYWORDS.includes(keyword) ? 'start' : undefined
}

export interface OptOutState {
  isOptedOut: boolean
  optOutKeywordAt: number | null
}

/** Events arrive in any order, so the keyword with the latest `receivedAt` counts. STOP wins a tie. */
export function getOptOutState(state: OptOutState, text: string, receivedAt: number): OptOutState {
  const keyword = parseOptOutKeyword(text)
  const lastKeywordAt = state.optOutKeywordAt ?? -Infinity
  const isLatest = keyword === 'stop' ? receivedAt >= lastKeywordAt : receivedAt > lastKeywordAt
  if (keyword === undefined || !isLatest) return state
  return { isOptedOut: keyword === 'stop', optOutKeywordAt: receivedAt }
}
