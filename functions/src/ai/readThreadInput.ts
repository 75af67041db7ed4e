import type { AiTool } from '@domain/ai/records'
import type { RecordLink } from '@domain/core/records/recordLink'
import { Refusal } from '@domain/core/refusal'
import { getDay } from '@domain/core/values/time'
import { readOrderFacts } from './readOrderFacts'
import { readRelevantReplies } from './readRelevantReplies'
import { readThread } from './readThread'
import { isVisibleToCustomer, MAX_MESSAGE_COUNT, selectWithinBudget } from './threadMessages'
import type { ToolContext, ToolInput } from './toolInput'

export async function readThreadInput(
  context: ToolContext,
  tool: AiTool,
  link: RecordLink,
): Promise<ToolInput> {
  const { business, membership } = context
  const isDraft = tool === 'draftReply'
  const thread = await readThread(context, link)
  const allowedMessages = isDraft ? thread.messages.filter(isVisibleToCustomer) : thread.messages
  const messages = selectWithinBudget(allowedMessages)
  if (messages.length === 0) {
    throw new Refusal('failed-precondition', 'There are no messages to work from yet.')
  }

  const [orderFacts, savedReplies] = await Promise.all([
    readOrderFacts(context, thread),
    isDraft ? readRelevantReplies(context, thread) : undefined,
  ])
  const { channel, title, customerName } = thread
  const hasEarlierMessages =
    messages.length < allowedMessages.length || thread.messages.length === MAX_MESSAGE_COUNT
  return {
    inputRef: thread.path,
    inputTitle: title || 'No subject',
    data: {
      businessName: business.name,
      staffName: membership.displayName,
      today: getDay(Date.now(), business.timeZone),
      savedReplies,
      ...orderFacts,
      thread: { channel, title, customerName, hasEarlierMessages, messages },
    },
  }
}
