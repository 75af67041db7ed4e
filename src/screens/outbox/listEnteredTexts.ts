import { pickChanges } from '@domain/core/records/pickChanges'
import type { Draft } from '@/store/DraftStore'

/** The text of each field that the draft's author changed, nested ones included. */
export function listEnteredTexts({ initialValues = {}, values }: Draft): string[] {
  return listTexts(pickChanges(initialValues, values))
}

function listTexts(value: unknown): string[] {
  if (typeof value === 'string') return value.trim() === '' ? [] : [value]
  return value && typeof value === 'object' ? Object.values(value).flatMap(listTexts) : []
}
