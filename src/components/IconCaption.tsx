import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { sizes } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Row } from './Stack'
import { Text, type TextColor } from './Text'

interface IconCaptionProps {
  icon: IconName
  text: string
  color?: TextColor
  maxLineCount?: number
}

/** One detail of a card, such as a date or a person. */
export function IconCaption({
  icon,
  text,
  color = 'secondary',
  maxLineCount = 1,
}: IconCaptionProps): ReactElement {
  return (
    <Row gap="xs" style={styles.row}>
      <Icon name={icon} size={sizes.smallIcon} color={color} />
      <Text variant="caption" color={color} numberOfLines={maxLineCount}>
        {text}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%' },
})
