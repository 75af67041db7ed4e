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

/** Whether the customer is opted out after sending `text`. A keyword counts only on its own. */
export function isOptedOutAfter(text: string, wasOptedOut: boolean): boolean {
  const keyword = text.replace(/[\s.,!"'-]/g, '').toUpperCase()
  if (STOP_KEYWORDS.includes(keyword)) return true
  return wasOptedOut && !START_KEYWORDS.includes(keyword)
}
