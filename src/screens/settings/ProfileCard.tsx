import type { ReactElement } from 'react'
import { Avatar } from '@/components/Avatar'
import { TouchableCard } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useDisplayName } from '@/screens/accounts/useDisplayName'
import { useSignedInUser } from '@/store/hooks/useSession'

export function ProfileCard(): ReactElement {
  const navigation = useAppNavigation()
  const { email } = useSignedInUser().account
  const displayName = useDisplayName()
  return (
    <TouchableCard
      label="Edit profile"
      aria-valuetext={displayName ? `${displayName}, ${email}` : email}
      onPress={() => navigation.navigate('ProfileEditor')}
    >
      <Row gap="md">
        <Avatar name={displayName ?? email} isLarge />
        <Stack gap="none" isFlexible>
          <Text variant="subheading" numberOfLines={2}>
            {displayName ?? 'Your profile'}
          </Text>
          <Text color="secondary" numberOfLines={1}>
            {email}
          </Text>
        </Stack>
        <Icon name="create-outline" />
      </Row>
    </TouchableCard>
  )
}
