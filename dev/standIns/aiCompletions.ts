import { z } from 'zod'
import { aiToolSchema } from '@domain/ai/records'
import { createPreview, formatCount, getFirstName } from '@domain/core/values/text'
import { getInstructions } from '@functions/ai/instructions'

const threadDataSchema = z.object({
  businessName: z.string(),
  staffName: z.string(),
  pinnedOrder: z.object({ reference: z.string() }).optional(),
  thread: z.object({
    channel: z.string(),
    customerName: z.string(),
    messages: z.array(z.object({ type: z.string(), authorName: z.string(), text: z.string() })),
  }),
})
type ThreadData = z.infer<typeof threadDataSchema>

const salesSchema = z
  .object({ orderCount: z.int(), revenue: z.string() })
  .transform(({ orderCount, revenue }) => `${revenue} from ${formatCount(orderCount, 'order')}`)
const aggregateSchema = z.object({ count: z.int(), total: z.string() })
const digestDataSchema = z.object({
  salesToday: salesSchema,
  salesYesterday: salesSchema,
  salesThisMonth: salesSchema,
  unpaidInvoices: aggregateSchema,
  abandonedCarts: aggregateSchema,
  openTicketCount: z.int(),
  overdueTaskCount: z.int(),
})

const PROBLEM_WORDS = /broken|cracked|chipped|damaged|twice|missing|wrong|not arrived/i

/** Fills a template from the prompt, so that the screens can be tried without a model. */
export function composeCompletion(instructions: string, dataJson: string): string {
  const data: unknown = JSON.parse(dataJson)
  switch (aiToolSchema.options.find((tool) => getInstructions(tool) === instructions)) {
    case 'draftReply':
      return composeDraft(threadDataSchema.parse(data))
    case 'summarize':
      return composeSummary(threadDataSchema.parse(data))
    case 'suggestPriority':
      return composeSuggestion(threadDataSchema.parse(data))
    case 'dailyDigest':
      return composeDigest(digestDataSchema.parse(data))
    case undefined:
      return 'OK'
  }
}

function hasProblemKeyword({ thread }: ThreadData): boolean {
  return thread.messages.some(({ text }) => PROBLEM_WORDS.test(text))
}

function composeDraft(data: ThreadData): string {
  const { thread, pinnedOrder, staffName, businessName } = data
  const greeting = `Hi ${getFirstName(thread.customerName) || 'there'},`
  const topic = pinnedOrder ? `your order ${pinnedOrder.reference}` : 'this'
  const opening = hasProblemKeyword(data) ? 'I’m sorry about this.' : 'I’m glad you got in touch.'
  const body = `${opening} I’m looking into ${topic} now and will write again as soon as I know more.`
  if (thread.channel !== 'ticket') return `${greeting} ${body}`
  return `${greeting}\n\n${body}\n\nBest wishes,\n${staffName}\n${businessName}`
}

function composeSummary({ thread: { customerName, messages } }: ThreadData): string {
  const [first] = messages
  const isLastMessageFromStaff = messages.at(-1)?.type === 'staff'
  return [
    `${first?.authorName || customerName || 'The sender'} wrote: “${createPreview(first?.text ?? '')}”`,
    `The thread has ${formatCount(messages.length, 'message')}.`,
    isLastMessageFromStaff ? 'The team wrote last.' : 'Still open: an answer from the team.',
  ].join('\n\n')
}

function composeSuggestion(data: ThreadData): string {
  return JSON.stringify(
    hasProblemKeyword(data)
      ? {
          priority: 'high',
          reason: 'Something went wrong with an order that the customer paid for.',
        }
      : { priority: 'normal', reason: 'This is an ordinary question, and it names no deadline.' },
  )
}

function composeDigest(data: z.infer<typeof digestDataSchema>): string {
  const { unpaidInvoices, abandonedCarts } = data
  return [
    `Sales so far today are ${data.salesToday}, after ${data.salesYesterday} yesterday. The month stands at ${data.salesThisMonth}.`,
    '',
    'Needs attention:',
    `• ${formatCount(data.openTicketCount, 'open ticket')}`,
    `• ${formatCount(data.overdueTaskCount, 'overdue task')}`,
    `• ${formatCount(unpaidInvoices.count, 'unpaid invoice')} worth ${unpaidInvoices.total}`,
    `• ${formatCount(abandonedCarts.count, 'abandoned cart')} worth ${abandonedCarts.total}`,
  ].join('\n')
}
