import { splitSearchWords } from '@domain/core/search/searchText'
import { truncateText } from '@domain/core/values/text'
import { savedRepliesQuery } from '@domain/savedReplies/queries'
import { replyChannelSchema, type SavedReply } from '@domain/savedReplies/records'
import { fillVariables } from '@domain/savedReplies/variables'
import { readPage } from '@functions/core/database/readRecords'
import type { Thread } from './readThread'
import type { ToolContext } from './toolInput'

const MAX_CANDIDATE_COUNT = 100
const MAX_REPLY_COUNT = 5
const MAX_REPLY_LENGTH = 800
/** Shorter words, such as "the", say nothing about the topic. */
const MIN_KEYWORD_LENGTH = 4

/** The saved replies of the thread's channel that share the most words with what the customer wrote. */
export async function readRelevantReplies(
  { firestore, business, membership }: ToolContext,
  thread: Thread,
): Promise<Pick<SavedReply, 'title' | 'body'>[]> {
  const channels = replyChannelSchema.safeParse(thread.channel).data
  if (!channels) return []
  const query = savedRepliesQuery({ businessId: business.id, channels, limit: MAX_CANDIDATE_COUNT })
  const candidates = await readPage(firestore, query)

  const incomingTexts = thread.messages.flatMap(({ type, text }) =>
    type === 'incoming' ? text : [],
  )
  const threadKeywords = new Set(listKeywords([thread.title, ...incomingTexts]))
  const countSharedKeywords = ({ title, body }: SavedReply): number =>
    listKeywords([title, body]).filter((keyword) => threadKeywords.has(keyword)).length
  const names = {
    customerName: thread.customerName,
    agentName: membership.displayName,
    businessName: business.name,
  }
  return candidates
    .map((reply) => ({ ...reply, score: countSharedKeywords(reply) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_REPLY_COUNT)
    .map(({ title, body }) => ({
      title,
      body: truncateText(fillVariables(body, names), MAX_REPLY_LENGTH),
    }))
}

function listKeywords(texts: string[]): string[] {
  const words = new Set(splitSearchWords(texts.join(' ')))
  return [...words].filter((word) => word.length >= MIN_KEYWORD_LENGTH)
}
