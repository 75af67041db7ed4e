import type { ReactElement } from 'react'
import { DetailRow } from '@/components/DetailRow'
import { Text } from '@/components/Text'
import type { Header } from './findHeader'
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

interface MemberColumnListProps {
  header: Header
}

export function MemberColumnList({ header }: MemberColumnListProps): ReactElement {
  const { columns } = header
  const headings = header.headings.map((heading) => heading.trim())
  const fieldLabels = [...new Set(columns.map(({ field }) => FIELD_LABELS[field]))]
  const ignoredHeadings = headings.filter(
    (heading, index) => heading !== '' && !columns.some((column) => column.index === index),
  )

  function formatHeadings(fieldLabel: string): string {
    const fieldColumns = columns.filter(({ field }) => FIELD_LABELS[field] === fieldLabel)
    return fieldColumns.map(({ index }) => headings[index]).join(', ')
  }

  return (
    <>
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
    </>
  )
}
