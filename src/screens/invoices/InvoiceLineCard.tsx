import { useState, type ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { sumLines } from '@domain/core/values/lines'
import { formatDecimalAmount, formatMoney } from '@domain/core/values/money'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { WRAPPING_LINE } from '@/components/form/wrappingLine'
import { IconButton } from '@/components/IconButton'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useBusiness } from '@/store/hooks/useBusiness'
import { sizes, spacing } from '@/theme'
import { parsePartialLine, type LinesFormValues } from './lineValues'

interface InvoiceLineCardProps {
  control: Control<LinesFormValues>
  index: number
  /** Undefined for the only line. */
  onRemove?: () => void
}

export function InvoiceLineCard({ control, index, onRemove }: InvoiceLineCardProps): ReactElement {
  const { currency } = useBusiness()
  const line = useWatch({ control, name: `lines.${index}` })
  const [hasTaxField, setHasTaxField] = useState(Boolean(line.taxPercent))
  const title = `Line ${index + 1}`
  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Text role="heading" variant="overline" color="secondary" isFlexible>
          {title}
        </Text>
        <Text variant="label">
          {formatMoney(sumLines([parsePartialLine(line, currency)]), currency)}
        </Text>
        {onRemove && (
          <IconButton
            label={`Remove ${title.toLowerCase()}`}
            icon="trash-outline"
            color="secondary"
            onPress={onRemove}
          />
        )}
      </Row>
      <TextField
        control={control}
        name={`lines.${index}.name`}
        label="Description"
        aria-label={`${title} description`}
        {...WRAPPING_LINE}
      />
      <Row gap="md" style={styles.amounts}>
        <Stack style={styles.quantity}>
          <TextField
            control={control}
            name={`lines.${index}.qty`}
            label="Quantity"
            aria-label={`${title} quantity`}
            selectTextOnFocus
            {...INPUT_PRESETS.integer}
          />
        </Stack>
        <Stack style={styles.price}>
          <TextField
            control={control}
            name={`lines.${index}.unitPrice`}
            label={`Unit price (${currency})`}
            aria-label={`${title} unit price`}
            placeholder={formatDecimalAmount(0, currency)}
            {...INPUT_PRESETS.decimal}
          />
        </Stack>
      </Row>
      {hasTaxField ? (
        <TextField
          control={control}
          name={`lines.${index}.taxPercent`}
          label="Tax for this line (%)"
          aria-label={`${title} tax`}
          placeholder="As the invoice"
          {...INPUT_PRESETS.decimal}
        />
      ) : (
        <Row style={styles.taxButton}>
          <Button
            variant="plain"
            label="Own tax rate"
            accessibilityLabel={`Own tax rate for ${title.toLowerCase()}`}
            onPress={() => setHasTaxField(true)}
          />
        </Row>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: { minHeight: sizes.touchTarget, marginBottom: -spacing.sm },
  amounts: { alignItems: 'flex-start' },
  quantity: { flex: 2 },
  price: { flex: 3 },
  taxButton: { marginLeft: -spacing.sm, marginVertical: -spacing.sm },
})
