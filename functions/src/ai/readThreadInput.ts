import type { AiTool } from '@domain/ai/records'
import type { RecordLink } from '@domain/core/records/recordLink'
import { Refusal } from '@domain/core/refusal'
import { formatMoney } from '@domain/core/values/money'
import { truncateText } from '@domain/core/values/text'
import { getDay } from '@domain/core/values/time'
import { memberOrdersQuery } from '@domain/orders/queries'
import { readPage } from '@functions/core/database/readRecords'
import { readRelevantReplies } from './readRelevantReplies'
import { readThread, type Thread } from './readThread'
import { isVisibleToCustomer, MAX_MESSAGE_COUNT, selectWithinBudget } from './threadMessages'
import type { ToolContext, ToolInput } from './toolInput'

const MAX_ORDER_COUNT = 5
const MAX_ORDER_ITEMS_LENGTH = 300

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

  const [recentOrders, savedReplies] = await Promise.all([
    readRecentOrders(context, thread),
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
      recentOrders,
      thread: { channel, title, customerName, hasEarlierMessages, messages },
    },
  }
}

async function readRecentOrders(
  { firestore, business }: ToolContext,
  { verifiedMemberId: memberId }: Thread,
): Promise<object[]> {
  if (memberId === null) return []
  const query = memberOrdersQuery({ businessId: business.id, memberId, limit: MAX_ORDER_COUNT })
  return (await readPage(firestore, query)).map((order) => ({
    reference: order.reference,
    placedOn: getDay(order.placedAt, business.timeZone),
    items: truncateText(
      order.lines.map(({ qty, name }) => `${qty} × ${name}`).join(', '),
      MAX_ORDER_ITEMS_LENGTH,
    ),
    total: formatMoney(order.total, order.currency),
    refunded: formatMoney(order.refundedAmount, order.currency),
    paymentStatus: order.paymentStatus,
    fulfilment: order.fulfilment,
    trackingNumber: order.trackingNumber,
  }))
}
