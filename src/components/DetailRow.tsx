import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Row } from './Stack'
import { Text } from './Text'

interface DetailRowProps {
  label: string
  value: string
  /** For a total. */
  isEmphasized?: boolean
}

export function DetailRow({ label, value, isEmphasized }: DetailRowProps): ReactElement {
  const variant = isEmphasized ? 'subheading' : 'body'
  return (
    <Row accessible aria-label={`${label}: ${value}`} isWrapping style={styles.row}>
      <Text variant={variant} color={isEmphasized ? 'primary' : 'secondary'}>
        {label}
      </Text>
      <Text variant={variant}>{value}</Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0 },
})
