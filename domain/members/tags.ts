import { z } from 'zod'
import { collapseWhitespace } from '@domain/core/values/text'

/** Shopify's limits for a customer, so that none of its customers is refused. */
const MAX_TAG_COUNT = 250
const MAX_TAG_LENGTH = 255

/** Splits at commas, and drops empty tags and those that repeat another in any letter case. */
export function normalizeTags(texts: string[]): string[] {
  const tagsByKey = new Map<string, string>()
  for (const tag of texts.flatMap((text) => text.split(',')).map(collapseWhitespace)) {
    if (tag !== '' && !tagsByKey.has(tag.toLowerCase())) tagsByKey.set(tag.toLowerCase(), tag)
  }
  return [...tagsByKey.values()]
}

export const tagsSchema = z
  .array(z.string())
  .overwrite(normalizeTags)
  .max(MAX_TAG_COUNT, `Use at most ${MAX_TAG_COUNT} tags`)
  .refine(
    (tags) => tags.every((tag) => tag.length <= MAX_TAG_LENGTH),
    `Use at most ${MAX_TAG_LENGTH} characters for a tag`,
  )

export function formatTags(tags: string[]): string {
  return tags.join(', ')
}

export function listTagsByFrequency(members: { tags: string[] }[]): string[] {
  const countsByTag = new Map<string, number>()
  for (const tag of members.flatMap((member) => member.tags)) {
    countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1)
  }
  return [...countsByTag].sort(([, first], [, second]) => second - first).map(([tag]) => tag)
}
