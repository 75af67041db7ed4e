import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { radii, sizes, spacing, tones, type Tone } from '@/theme'
import { Button, type ButtonProps } from './Button'
import { Icon, type IconName } from './Icon'
import { Row } from './Stack'
import { Text } from './Text'

interface BannerProps {
  message: string
  tone: Tone
  icon?: IconName
  action?: ButtonProps
}

export function Banner({
  message,
  tone,
  icon = 'alert-circle',
  action,
}: BannerProps): ReactElement {
  return (
    <Row style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tone} />
      <Text role="alert" aria-live="polite" color={tone} isFlexible style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" {...action} />}
    </Row>
  )
}

const styles = StyleSheet.create({
  banner: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.lg },
  message: { paddingVertical: spacing.md },
})
