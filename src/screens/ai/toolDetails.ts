import type { AiTool } from '@domain/ai/records'
import type { IconName } from '@/components/Icon'
import type { Tone } from '@/theme'

interface ToolDetails {
  label: string
  description: string
  /** What the tool's output is called. */
  outputLabel: string
  progressLabel: string
  icon: IconName
  tone: Tone
}

export const TOOL_DETAILS: Record<AiTool, ToolDetails> = {
  draftReply: {
    label: 'Draft reply',
    description: 'An answer for you to edit and send',
    outputLabel: 'Draft',
    progressLabel: 'Writing a draft',
    icon: 'create',
    tone: 'blue',
  },
  summarize: {
    label: 'Summarise',
    description: 'A long thread in a few lines',
    outputLabel: 'Summary',
    progressLabel: 'Reading the thread',
    icon: 'reader',
    tone: 'purple',
  },
  suggestPriority: {
    label: 'Suggest priority',
    description: 'How urgent a ticket is, and why',
    outputLabel: 'Reason',
    progressLabel: 'Reading the ticket',
    icon: 'flag',
    tone: 'amber',
  },
  dailyDigest: {
    label: 'Daily digest',
    description: 'Today’s dashboard in words',
    outputLabel: 'Digest',
    progressLabel: 'Reading the dashboard',
    icon: 'newspaper',
    tone: 'green',
  },
}
