import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { BadgeProps } from '@/components/Badge'
import { Icon, type IconName } from '@/components/Icon'
import type { Option } from '@/components/options'
import { OptionSheet } from '@/components/OptionSheet'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { useDisclosure } from '@/components/useDisclosure'
import { radii, sizes, spacing, tones } from '@/theme'

interface PropertyPickerProps<Value> {
  name: string
  icon?: IconName
  /** How the current value looks. */
  badge: BadgeProps
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A badge that opens a sheet of the property's other values. */
export function PropertyPicker<Value>({
  name,
  icon,
  badge: { label, tone },
  options,
  value,
  onChange,
}: PropertyPickerProps<Value>): ReactElement {
  const sheet = useDisclosure()
  return (
    <>
      <Touchable label={name} aria-valuetext={label} onPress={sheet.onOpen} style={styles.button}>
        <Row gap="xs" style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
          {icon && <Icon name={icon} size={sizes.smallIcon} color={tone} />}
          <Text variant="caption" color={tone} numberOfLines={1}>
            {label}
          </Text>
          <Icon name="chevron-down" size={sizes.smallIcon} color={tone} />
        </Row>
      </Touchable>
      <OptionSheet
        {...sheet}
        title={name}
        options={options}
        selectedValues={[value]}
        onSelect={(selected) => selected !== value && onChange(selected)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%' },
  pill: { padding: spacing.sm, borderRadius: radii.md },
})
