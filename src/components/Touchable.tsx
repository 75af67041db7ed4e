import type { ReactElement, ReactNode } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { opacities, sizes } from '@/theme'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader announces. No control can be built without one. */
  label: string
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** The base of every control: a role, a label, a 44 px target and feedback when pressed. */
export function Touchable({ label, style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
})
