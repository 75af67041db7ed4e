import type { ReactElement } from 'react'
import type { Member } from '@domain/members/records'
import { Avatar } from '@/components/Avatar'
import { TouchableCard } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { sizes } from '@/theme'
import { TagBadges } from './TagBadges'

const MAX_ROW_TAG_COUNT = 2

interface MemberRowProps {
  member: Member
}

export function MemberRow({ member }: MemberRowProps): ReactElement {
  const navigation = useAppNavigation()
  return (
    <TouchableCard
      label={member.name}
      aria-valuetext={[member.email, ...member.tags].join(', ')}
      onPress={() => openRecord(navigation, { kind: 'member', id: member.id })}
    >
      <Row gap="md">
        <Avatar name={member.name} />
        <Stack gap="sm" isFlexible>
          <Stack gap="none">
            <Text variant="subheading" numberOfLines={2}>
              {member.name}
            </Text>
            {member.email !== member.name && (
              <Text color="secondary" numberOfLines={1}>
                {member.email}
              </Text>
            )}
          </Stack>
          <TagBadges tags={member.tags} maxCount={MAX_ROW_TAG_COUNT} />
        </Stack>
        <Icon name="chevron-forward" size={sizes.smallIcon} />
      </Row>
    </TouchableCard>
  )
}
