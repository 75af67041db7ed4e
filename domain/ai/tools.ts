import { z } from 'zod'
import { recordLinkSchema, type RecordKind } from '@domain/core/records/recordLink'
import { aiToolSchema, type AiTool } from './records'

export type ThreadKind = Extract<RecordKind, 'ticket' | 'email' | 'chat'>

/** The kinds of thread that each tool reads. The daily digest reads the dashboard instead. */
export const THREAD_KINDS_BY_TOOL: Record<AiTool, ThreadKind[]> = {
  draftReply: ['ticket', 'chat'],
  summarize: ['ticket', 'email', 'chat'],
  suggestPriority: ['ticket'],
  dailyDigest: [],
}

export function listToolsForRecord(kind: RecordKind): AiTool[] {
  return aiToolSchema.options.filter((tool) =>
    THREAD_KINDS_BY_TOOL[tool].some((threadKind) => threadKind === kind),
  )
}

export const aiRequestSchema = z
  .object({ tool: aiToolSchema, link: recordLinkSchema.nullable().default(null) })
  .refine(
    ({ tool, link }) =>
      link ? listToolsForRecord(link.kind).includes(tool) : tool === 'dailyDigest',
    { path: ['link'], error: 'Choose an item that this tool can read' },
  )
export type AiRequest = z.infer<typeof aiRequestSchema>
