import { z } from 'zod'

export const MAX_NAME_LENGTH = 200
export const MAX_SUBJECT_LENGTH = 300
export const MAX_NOTES_LENGTH = 10_000
export const MAX_BODY_LENGTH = 50_000

/** Trimmed text of at most `maxLength` characters. It is required if `emptyMessage` is given. */
export function createTextSchema(maxLength: number, emptyMessage?: string): z.ZodString {
  const schema = z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters`)
  return emptyMessage === undefined ? schema : schema.min(1, emptyMessage)
}

/** Like `createTextSchema`, with line breaks and repeated spaces collapsed to one space. */
export function createLineSchema(maxLength: number, emptyMessage?: string): z.ZodString {
  return createTextSchema(maxLength, emptyMessage).overwrite(collapseWhitespace)
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim()
}

/** Cuts `text` to `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`
}

/** The one-line excerpt that a list row shows of a message. */
export function createPreview(text: string): string {
  return truncateText(collapseWhitespace(truncateText(text, 2000)), 140)
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`
}

export function getFirstName(name: string): string {
  return collapseWhitespace(name).split(' ')[0] ?? ''
}
