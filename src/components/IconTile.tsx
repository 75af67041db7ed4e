import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { radii, sizes, tones, type Tone } from '@/theme'
import { Icon, type IconName } from './Icon'

interface IconTileProps {
  icon: IconName
  tone: Tone
}

export function IconTile({ icon, tone }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tone} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
})
