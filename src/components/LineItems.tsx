import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { Line } from '@domain/core/values/lines'
import { formatMoney } from '@domain/core/values/money'
import { Row, Stack } from './Stack'
import { Text } from './Text'

interface LineItemsProps {
  /** A line's `total` defaults to `qty` times `unitPrice`. */
  lines: (Line & { total?: number; caption?: string })[]
  currency: string
}

/** The lines of an order, a cart or an invoice. Put them in a `Card`, above the totals. */
export function LineItems({ lines, currency }: LineItemsProps): ReactElement {
  return (
    <Stack>
      {lines.map(
        ({ name, caption, qty, unitPrice, total = Math.round(qty * unitPrice) }, index) => (
          <Stack key={index} accessible gap="none">
            <Text variant="label">{name}</Text>
            {Boolean(caption) && (
              <Text variant="caption" color="secondary">
                {caption}
              </Text>
            )}
            <Row isWrapping style={styles.amounts}>
              <Text color="secondary">
                {qty.toLocaleString()} × {formatMoney(unitPrice, currency)}
              </Text>
              <Text>{formatMoney(total, currency)}</Text>
            </Row>
          </Stack>
        ),
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  amounts: { justifyContent: 'space-between', rowGap: 0 },
})
