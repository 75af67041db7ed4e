const MIN_DIGIT_COUNT = 4

export const CREDIT_NOTE_PREFIX = 'CN-'

export function formatDocumentNumber(prefix: string, number: number): string {
  return prefix + String(number).padStart(MIN_DIGIT_COUNT, '0')
}
