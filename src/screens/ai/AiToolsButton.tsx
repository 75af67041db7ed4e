import type { ReactElement } from 'react'
import { listToolsForRecord } from '@domain/ai/tools'
import type { RecordLink } from '@domain/core/records/recordLink'
import { ActionSheet } from '@/components/ActionSheet'
import { IconButton } from '@/components/IconButton'
import { useDisclosure } from '@/components/useDisclosure'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { TOOL_DETAILS } from './toolDetails'

interface AiToolsButtonProps {
  /** A ticket, an email thread or a chat. */
  link: RecordLink
}

/** The header button that offers the AI tools for one record. */
export function AiToolsButton({ link }: AiToolsButtonProps): ReactElement {
  const navigation = useAppNavigation()
  const sheet = useDisclosure()
  const actions = listToolsForRecord(link.kind).map((tool) => ({
    ...TOOL_DETAILS[tool],
    onPress: () => navigation.push('AiTool', { tool, link }),
  }))
  return (
    <>
      <IconButton label="AI tools" icon="sparkles-outline" onPress={sheet.onOpen} />
      <ActionSheet {...sheet} title="AI tools" actions={actions} />
    </>
  )
}
