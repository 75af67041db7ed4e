import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { useBusiness, useMembership } from '@/store/hooks/useBusiness'
import { sizes, spacing } from '@/theme'
import { useAppNavigation } from './useAppNavigation'

export function BusinessHeader(): ReactElement {
  const navigation = useAppNavigation()
  const business = useBusiness()
  const { displayName } = useMembership()
  return (
    <Row gap="xs" style={styles.header}>
      <Touchable
        label={`${business.name}, switch business`}
        onPress={() => navigation.navigate('BusinessPicker')}
        style={styles.business}
      >
        <Row gap="xs">
          <Text variant="title" numberOfLines={1}>
            {business.name}
          </Text>
          <Icon name="chevron-down" size={sizes.smallIcon} />
        </Row>
      </Touchable>
      <IconButton label="Search" icon="search" onPress={() => navigation.navigate('Search')} />
      <Touchable
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
        style={styles.avatar}
      >
        <Avatar name={displayName} />
      </Touchable>
    </Row>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  business: { flex: 1 },
  avatar: { alignItems: 'flex-end' },
})
