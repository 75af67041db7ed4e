import type { ReactElement } from 'react'
import { createPreview } from '@domain/core/values/text'
import type { SavedReply } from '@domain/savedReplies/records'
import { Badge } from '@/components/Badge'
import { TouchableCard } from '@/components/Card'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { CHANNEL_BADGES } from './channelLabels'

interface SavedReplyRowProps {
  reply: SavedReply
}

export function SavedReplyRow({ reply }: SavedReplyRowProps): ReactElement {
  const navigation = useAppNavigation()
  const preview = createPreview(reply.body)
  return (
    <TouchableCard
      label={reply.title}
      aria-valuetext={preview}
      onPress={() => navigation.navigate('SavedReplyEditor', { id: reply.id })}
    >
      <Text variant="subheading" numberOfLines={2}>
        {reply.title}
      </Text>
      <Text color="secondary" numberOfLines={2}>
        {preview}
      </Text>
      <Row isWrapping>
        {reply.channels.map((channel) => (
          <Badge key={channel} {...CHANNEL_BADGES[channel]} />
        ))}
      </Row>
    </TouchableCard>
  )
}
