import type { ReactElement } from 'react'
import { StyleSheet, Switch, View } from 'react-native'
import { colors } from '@/theme'
import { Row, Stack } from './Stack'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface SwitchRowProps {
  label: string
  description?: string
  value: boolean
  onChange: (value: boolean) => void
  isDisabled?: boolean
}

/** The whole row is the control, because a switch alone is smaller than a touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <Row gap="md">
        <Stack gap="none" isFlexible>
          <Text variant="label">{label}</Text>
          {description !== undefined && (
            <Text variant="caption" color="secondary">
              {description}
            </Text>
          )}
        </Stack>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.text}
            trackColor={{ false: colors.inputBorder, true: colors.filledButton }}
          />
        </View>
      </Row>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
})
