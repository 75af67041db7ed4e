import { z } from 'zod'
import type { AiRun, AiTool } from '@domain/ai/records'
import { truncateText } from '@domain/core/values/text'
import { ticketPrioritySchema } from '@domain/tickets/records'
import { createAiRefusal } from './refusals'

const MAX_OUTPUT_LENGTH = 4000

const suggestionSchema = z.object({
  priority: z.string().trim().toLowerCase().pipe(ticketPrioritySchema),
  reason: z.string().trim().min(1),
})

export type ToolOutput = Pick<AiRun, 'output' | 'suggestedPriority'>

export function parseToolOutput(tool: AiTool, answer: string): ToolOutput {
  const suggestion = tool === 'suggestPriority' ? parseSuggestion(answer) : undefined
  return {
    output: truncateText(suggestion?.reason ?? answer, MAX_OUTPUT_LENGTH),
    suggestedPriority: suggestion?.priority ?? null,
  }
}

/** Accepts a code fence or a sentence around the JSON object, which small models often add. */
function parseSuggestion(answer: string): z.infer<typeof suggestionSchema> {
  const json = answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1)
  try {
    return suggestionSchema.parse(JSON.parse(json))
  } catch {
    throw createAiRefusal('malformed')
  }
}
