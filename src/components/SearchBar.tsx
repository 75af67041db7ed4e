import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { MAX_NAME_LENGTH } from '@domain/core/values/text'
import { spacing } from '@/theme'
import { IconButton } from './IconButton'
import { Input } from './Input'
import { Row, Stack } from './Stack'
import { useIsNarrowScreen } from './useIsNarrowScreen'

interface SearchBarProps {
  /** Also the placeholder, such as "Search orders". */
  label: string
  value: string
  onChange: (text: string) => void
  autoFocus?: boolean
  /** `IconButton`s beside the box, such as Filter and Add. */
  children?: ReactNode
}

export function SearchBar({
  label,
  value,
  onChange,
  autoFocus,
  children,
}: SearchBarProps): ReactElement {
  const isCompact = useIsNarrowScreen() && children !== undefined
  const clearButton = (
    <IconButton label="Clear search" icon="close" color="secondary" onPress={() => onChange('')} />
  )
  return (
    <Row style={styles.bar}>
      <Stack isFlexible>
        <Input
          role="searchbox"
          label={label}
          placeholder={isCompact ? 'Search' : label}
          icon="search"
          value={value}
          onChangeText={onChange}
          maxLength={MAX_NAME_LENGTH}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          trailing={value !== '' && clearButton}
        />
      </Stack>
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
})
