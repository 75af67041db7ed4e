import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { sizes, spacing } from '@/theme'
import { Icon } from './Icon'
import { Row, Stack } from './Stack'
import { Text, type TextColor } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface ListItemProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string
  subtitle?: string
  subtitleLineCount?: number
  /** Quoted below the subtitle. */
  excerpt?: string
  titleColor?: TextColor
  leading?: ReactNode
  /** Defaults to a chevron if the item has `onPress`. */
  trailing?: ReactNode
  onPress?: () => void
  /** Defaults to `title`. The subtitle is announced as the item's value. */
  label?: string
}

export function ListItem({
  title,
  subtitle,
  subtitleLineCount = 2,
  excerpt,
  titleColor,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={sizes.smallIcon} />,
  label = title,
  ...touchableProps
}: ListItemProps): ReactElement {
  const content = (
    <Row gap="md" style={styles.item}>
      {leading}
      <Stack gap="none" isFlexible>
        <Text variant="label" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
        {excerpt !== undefined && (
          <Text variant="caption" numberOfLines={2}>
            “{excerpt}”
          </Text>
        )}
      </Stack>
      {trailing}
    </Row>
  )
  if (!onPress) return content
  return (
    <Touchable
      label={label}
      aria-valuetext={excerpt === undefined ? subtitle : [subtitle, excerpt].join(', ')}
      onPress={() => onPress()}
      {...touchableProps}
    >
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  item: { minHeight: sizes.control, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
})
