import type { ReactElement } from 'react'
import { Avatar } from '@/components/Avatar'
import { TouchableCard } from '@/components/Card'
import { CountBadge } from '@/components/CountBadge'
import { Icon } from '@/components/Icon'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useUnreadCounts } from '@/screens/chat/useUnreadCounts'
import { ROLE_BADGES } from '@/screens/staff/roleBadges'
import type { BusinessAccess } from '@/store/hooks/useBusiness'

interface BusinessCardProps {
  access: BusinessAccess
  isOpen: boolean
  onPress: () => void
}

export function BusinessCard({ access, isOpen, onPress }: BusinessCardProps): ReactElement {
  const { id, name } = access.business
  const { mail, chat } = useUnreadCounts(id)
  const unreadCount = mail + chat
  const roleLabel = ROLE_BADGES[access.membership.role].label
  return (
    <TouchableCard
      label={name}
      aria-valuetext={unreadCount > 0 ? `${roleLabel}, ${unreadCount} unread` : roleLabel}
      aria-selected={isOpen}
      onPress={onPress}
    >
      <Row gap="md">
        <Avatar name={name} isLarge />
        <Stack gap="none" isFlexible>
          <Text variant="subheading" numberOfLines={2}>
            {name}
          </Text>
          <Text color="secondary">{roleLabel}</Text>
        </Stack>
        <CountBadge count={unreadCount} />
        {isOpen ? <Icon name="checkmark-circle" color="blue" /> : <Icon name="chevron-forward" />}
      </Row>
    </TouchableCard>
  )
}
