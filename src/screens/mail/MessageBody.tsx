import { useState, type ReactElement } from 'react'
import type { ThreadMessage } from '../../../domain/mail/threadMessage'
import { Chip, ChipGroup } from '../../components/Chip'
import { Text } from '../../components/Text'

interface MessageBodyProps {
  message: ThreadMessage
}

export function MessageBody({ message }: MessageBodyProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false)
  const replyText = message.replyText || message.body
  const text = isExpanded ? message.body : replyText
  return (
    <>
      {text !== '' && (
        <Text variant="paragraph" selectable>
          {text}
        </Text>
      )}
      {replyText !== message.body && (
        <ChipGroup>
          <Chip
            label={isExpanded ? 'Hide quoted text' : 'Show quoted text'}
            icon="ellipsis-horizontal"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </ChipGroup>
      )}
    </>
  )
}
