import type { ReactElement } from 'react'
import { Keyboard, StyleSheet } from 'react-native'
import { sizes, spacing } from '@/theme'
import { Icon, type IconName } from '../Icon'
import { IconButton } from '../IconButton'
import { inputStyles } from '../Input'
import { Row } from '../Stack'
import { Text } from '../Text'
import { Touchable } from '../Touchable'
import { Field } from './Field'

interface PickerButtonProps {
  label: string
  /** The chosen value as the user reads it. */
  valueText: string | undefined
  placeholder?: string
  icon?: IconName
  hint?: string
  error?: string
  onPress: () => void
  /** Makes the value optional. */
  onClear?: () => void
}

/** A labelled control that looks like an input and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder = 'Choose',
  icon,
  hint,
  error,
  onPress,
  onClear,
}: PickerButtonProps): ReactElement {
  const isClearable = onClear !== undefined && valueText !== undefined

  function openPicker(): void {
    Keyboard.dismiss()
    onPress()
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Row gap="none" style={[inputStyles.frame, error !== undefined && inputStyles.invalid]}>
        <Touchable
          label={label}
          aria-valuetext={valueText ?? placeholder}
          onPress={openPicker}
          style={styles.button}
        >
          <Row>
            {icon && <Icon name={icon} />}
            <Text
              variant="paragraph"
              color={valueText ? 'primary' : 'secondary'}
              numberOfLines={2}
              isFlexible
            >
              {valueText ?? placeholder}
            </Text>
            {!isClearable && <Icon name="chevron-down" size={sizes.smallIcon} />}
          </Row>
        </Touchable>
        {isClearable && (
          <IconButton
            label={`Clear ${label.toLowerCase()}`}
            icon="close"
            color="secondary"
            onPress={onClear}
          />
        )}
      </Row>
    </Field>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingRight: spacing.md, paddingVertical: spacing.sm },
})
