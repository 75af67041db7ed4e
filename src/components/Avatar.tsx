import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { radii, sizes, tones, type Tone } from '@/theme'
import { Text } from './Text'

const AVATAR_TONES: Tone[] = ['blue', 'green', 'amber', 'purple']

interface AvatarProps {
  name: string
  /** A 56 px tile instead of a 36 px circle. */
  isLarge?: boolean
}

export function Avatar({ name, isLarge }: AvatarProps): ReactElement {
  const tone = AVATAR_TONES[name.length % AVATAR_TONES.length] ?? 'blue'
  const words = name.split(/[\s&+"'()]+/).filter((word) => word !== '')
  const initials = words.slice(0, 2).map(([firstCharacter]) => firstCharacter)
  return (
    <View
      aria-hidden
      style={[styles.avatar, isLarge && styles.large, { backgroundColor: tones[tone].tint }]}
    >
      <Text variant={isLarge ? 'title' : 'label'} color={tone} allowFontScaling={false}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  large: { width: sizes.largeTile, height: sizes.largeTile, borderRadius: radii.lg },
})
