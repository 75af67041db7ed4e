import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { sizes, spacing, type TextVariant, type Tone } from '@/theme'
import { TouchableCard } from './Card'
import { ChangeCaption } from './ChangeCaption'
import { Icon, type IconName } from './Icon'
import { describeFigure, type FigureChange } from './metricFigures'
import { Row } from './Stack'
import { Text } from './Text'

/** Above this font scale, the cards form one column instead of two. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3

export interface Figure {
  value: string
  caption: string
  change?: FigureChange
}

interface MetricCardProps {
  label: string
  icon: IconName
  tone: Tone
  /** Undefined until the figure is known, which must not look like zero. */
  figure: Figure | undefined
  /** Says why there is no figure. */
  placeholder?: string
  onPress: () => void
}

function selectValueVariant(value: string): TextVariant {
  if (value.length <= 9) return 'title'
  return value.length <= 11 ? 'subheading' : 'label'
}

export function MetricCard({
  label,
  icon,
  tone,
  figure,
  placeholder = '',
  onPress,
}: MetricCardProps): ReactElement {
  const isFullWidth = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE
  const { value, caption } = figure ?? { value: '–', caption: placeholder }
  return (
    <TouchableCard
      edge={tone}
      label={label}
      aria-valuetext={figure ? describeFigure(figure) : caption}
      onPress={() => onPress()}
      style={[styles.card, isFullWidth && styles.fullWidth]}
    >
      <Row gap="xs">
        <Text variant="caption" color="secondary" isFlexible numberOfLines={1}>
          {label}
        </Text>
        <Icon name={icon} color={tone} size={sizes.smallIcon} />
      </Row>
      <Text variant={selectValueVariant(value)} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {caption}
      </Text>
      {figure?.change && <ChangeCaption change={figure.change} />}
    </TouchableCard>
  )
}

export function MetricGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row isWrapping style={styles.grid}>
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: 0,
    padding: spacing.md,
  },
  fullWidth: { flexBasis: '100%' },
})
