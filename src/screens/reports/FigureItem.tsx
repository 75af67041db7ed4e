import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { ChangeCaption } from '@/components/ChangeCaption'
import { Icon } from '@/components/Icon'
import type { Figure } from '@/components/MetricCard'
import { describeFigure } from '@/components/metricFigures'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { sizes, spacing } from '@/theme'

interface FigureItemProps {
  title: string
  /** Tells rows with the same title apart for a screen reader. */
  groupTitle: string
  figure: Figure
  onPress: () => void
}

/** A row of a `ListGroup` that shows a figure and opens its records. */
export function FigureItem({ title, groupTitle, figure, onPress }: FigureItemProps): ReactElement {
  return (
    <Touchable
      label={`${groupTitle}: ${title}`}
      aria-valuetext={describeFigure(figure)}
      onPress={() => onPress()}
    >
      <Row style={styles.item}>
        <Stack gap="none" isFlexible>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {figure.caption}
          </Text>
        </Stack>
        <Stack gap="none" style={styles.value}>
          <Text variant="label">{figure.value}</Text>
          {figure.change && <ChangeCaption change={figure.change} />}
        </Stack>
        <Icon name="chevron-forward" size={sizes.smallIcon} />
      </Row>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  item: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.md },
  value: { alignItems: 'flex-end', maxWidth: '55%' },
})
