import { useState, type ReactElement } from 'react'
import { collapseWhitespace, truncateText } from '@domain/core/values/text'
import type { MailBodyRequest } from '@domain/mailThreads/commands'
import { getMessageLink, type ThreadMessage } from '@domain/mailThreads/threadMessage'
import { Chip, ChipGroup } from '@/components/Chip'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { InboundNotes } from './InboundNotes'
import { LinkedText } from './LinkedText'

const MAX_COLLAPSED_LENGTH = 2000

interface MessageBodyProps {
  message: ThreadMessage
}

export function MessageBody({ message }: MessageBodyProps): ReactElement {
  const navigation = useAppNavigation()
  const [isExpanded, setIsExpanded] = useState(false)
  const replyText = message.replyText || message.body
  const isLong = replyText.length > MAX_COLLAPSED_LENGTH
  const canExpand = isLong || collapseWhitespace(replyText) !== collapseWhitespace(message.body)
  const expandLabel = isLong ? 'Show more' : 'Show quoted text'
  const text = isExpanded ? message.body : truncateText(replyText, MAX_COLLAPSED_LENGTH)
  const hasHtml = message.htmlAttachmentId !== null
  const isTruncated = message.fullBodyAttachmentId !== null

  function openBody(format: MailBodyRequest['format']): void {
    navigation.navigate('MailBody', { ...getMessageLink(message), format })
  }

  return (
    <>
      <InboundNotes message={message} />
      {text !== '' && text !== message.readNotice && <LinkedText text={text} />}
      {(canExpand || hasHtml) && (
        <ChipGroup>
          {isTruncated && (
            <Chip
              label="Show whole message"
              icon="expand-outline"
              onPress={() => openBody('text')}
            />
          )}
          {canExpand && !isTruncated && (
            <Chip
              label={isExpanded ? 'Show less' : expandLabel}
              icon={isExpanded ? 'chevron-up' : 'ellipsis-horizontal'}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          {hasHtml && (
            <Chip label="View original" icon="newspaper-outline" onPress={() => openBody('html')} />
          )}
        </ChipGroup>
      )}
    </>
  )
}
