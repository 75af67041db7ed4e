import Ionicons from '@expo/vector-icons/Ionicons'
import type { ReactElement } from 'react'
import { sizes } from '@/theme'
import { getTextColor, type TextColor } from './Text'

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: TextColor
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = sizes.icon, color = 'secondary' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={getTextColor(color)} aria-hidden />
}
