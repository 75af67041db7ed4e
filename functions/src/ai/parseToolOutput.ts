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

export function parseToolOutput(tool: AiTool, responseText: string): ToolOutput {
  const suggestion = tool === 'suggestPriority' ? parseSuggestion(responseText) : undefined
  return {
    output: truncateText(suggestion?.reason ?? responseText, MAX_OUTPUT_LENGTH),
    suggestedPriority: suggestion?.priority ?? null,
  }
}

/** Accepts a code fence or a sentence around the JSON object, which small models often add. */
function parseSuggestion(responseText: string): z.infer<typeof suggestionSchema> {
  const json = responseText.slice(responseText.indexOf('{'), responseText.lastIndexOf('}') + 1)
  try {
    return suggestionSchema.parse(JSON.parse(json))
  } catch {
    throw createAiRefusal('malformed')
  }
}
