import { useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { colors, radii, sizes, spacing, tones, typography } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Row } from './Stack'

export interface InputProps extends TextInputProps {
  label: string
  icon?: IconName
  trailing?: ReactNode
  hasError?: boolean
  ref?: Ref<TextInput>
}

/** A bordered text input. Forms use `TextField`, which adds the visible label and the error. */
export function Input({
  label,
  icon,
  trailing,
  hasError,
  style,
  ...props
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false)
  return (
    <Row style={[inputStyles.frame, isFocused && styles.focused, hasError && inputStyles.invalid]}>
      {icon && <Icon name={icon} />}
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.secondaryText}
        selectionColor={tones.blue.accent}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
        style={[styles.input, style]}
        onFocus={(event) => {
          setIsFocused(true)
          props.onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          props.onBlur?.(event)
        }}
      />
      {trailing}
    </Row>
  )
}

/** Shared with controls that look like an input but open a picker. */
export const inputStyles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: tones.red.accent },
})

const styles = StyleSheet.create({
  focused: { borderColor: tones.blue.accent },
  input: {
    flex: 1,
    minWidth: 0,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
    color: colors.text,
    fontSize: typography.paragraph.fontSize,
  },
})
