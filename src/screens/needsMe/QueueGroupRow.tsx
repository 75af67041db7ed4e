import type { ReactElement } from 'react'
import { TouchableCard } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { QUEUE_CARD_PADDING, QueueRowContent } from '@/components/QueueRowContent'
import { Row, Stack } from '@/components/Stack'
import { RECORD_KINDS } from '@/navigation/links'
import { QUEUE_GROUPS, type QueueGroup } from './queueGroups'
import { useQueueStore } from './useNeedsMe'

interface QueueGroupRowProps {
  group: QueueGroup
  hasBusinessName: boolean
}

export function QueueGroupRow({ group, hasBusinessName }: QueueGroupRowProps): ReactElement {
  const queue = useQueueStore()
  const { reason, count, isExpanded } = group
  const { kind, label } = QUEUE_GROUPS[reason]
  const { icon, tone } = RECORD_KINDS[kind]
  const title = `${count.toLocaleString()} ${label}`
  const detail = (hasBusinessName ? group.businessNames : group.firstTitles).join(', ')
  return (
    <TouchableCard
      label={title}
      aria-valuetext={detail}
      aria-expanded={isExpanded}
      edge={isExpanded ? tone : undefined}
      onPress={() => queue.toggleGroup(reason)}
      style={QUEUE_CARD_PADDING}
    >
      <Row>
        <Stack isFlexible>
          <QueueRowContent
            picture={<IconTile icon={icon} tone={tone} />}
            title={title}
            age=""
            detail={detail}
          />
        </Stack>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Row>
    </TouchableCard>
  )
}
