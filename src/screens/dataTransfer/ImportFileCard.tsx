import type { ReactElement } from 'react'
import { formatCount } from '@domain/core/values/text'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { DetailRow } from '@/components/DetailRow'
import { Divider } from '@/components/Divider'
import { IconTile } from '@/components/IconTile'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import type { ImportPlan } from './importPlan'
import type { ImportField } from './memberColumns'

const FIELD_LABELS: Record<ImportField, string> = {
  email: 'Email',
  name: 'Name',
  firstName: 'Name',
  lastName: 'Name',
  phone: 'Phone',
  country: 'Phone country',
  tags: 'Tags',
  notes: 'Notes',
}

interface ImportFileCardProps {
  plan: ImportPlan
  onChangeFile: (() => void) | undefined
}

export function ImportFileCard({ plan, onChangeFile }: ImportFileCardProps): ReactElement {
  const { columns, lineNumber } = plan.header
  const headings = plan.header.headings.map((heading) => heading.trim())
  const fieldLabels = [...new Set(columns.map(({ field }) => FIELD_LABELS[field]))]
  const ignoredHeadings = headings.filter(
    (heading, index) => heading !== '' && !columns.some((column) => column.index === index),
  )

  function formatHeadings(fieldLabel: string): string {
    const fieldColumns = columns.filter(({ field }) => FIELD_LABELS[field] === fieldLabel)
    return fieldColumns.map(({ index }) => headings[index]).join(', ')
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="document-text" tone="blue" />
        <Stack gap="none" isFlexible>
          <Text variant="label" numberOfLines={2}>
            {plan.fileName}
          </Text>
          <Text variant="caption" color="secondary">
            {formatCount(plan.results.length, 'row')}
            {lineNumber > 1 && ` below the column names on line ${lineNumber}`}
          </Text>
        </Stack>
        {onChangeFile && (
          <Button
            variant="plain"
            label="Change"
            accessibilityLabel="Choose another file"
            onPress={onChangeFile}
          />
        )}
      </Row>
      <Divider />
      <Text role="heading" variant="overline" color="secondary">
        Recognised columns
      </Text>
      {fieldLabels.map((label) => (
        <DetailRow key={label} label={label} value={formatHeadings(label)} />
      ))}
      {ignoredHeadings.length > 0 && (
        <Text variant="caption" color="secondary">
          Not imported: {ignoredHeadings.join(', ')}
        </Text>
      )}
    </Card>
  )
}
