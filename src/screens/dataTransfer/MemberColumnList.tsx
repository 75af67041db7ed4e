import { useState, type ReactElement } from 'react'
import { createPreview } from '@domain/core/values/text'
import { Button } from '@/components/Button'
import { DetailRow } from '@/components/DetailRow'
import { PickerButton } from '@/components/form/PickerButton'
import type { Option } from '@/components/options'
import { OptionSheet } from '@/components/OptionSheet'
import { Text } from '@/components/Text'
import { useDisclosure } from '@/components/useDisclosure'
import type { Header } from './findHeader'
import { assignColumn, type ImportField, type MemberColumn } from './memberColumns'

const FIELD_OPTIONS: Option<ImportField | null>[] = [
  { value: null, label: 'Not imported' },
  { value: 'email', label: 'Email' },
  { value: 'name', label: 'Name' },
  { value: 'firstName', label: 'First name' },
  { value: 'lastName', label: 'Last name' },
  { value: 'phone', label: 'Phone' },
  { value: 'country', label: 'Phone country', description: 'For numbers without a country code' },
  { value: 'tags', label: 'Tags' },
  { value: 'notes', label: 'Notes' },
  { value: 'company', label: 'Company' },
  { value: 'billingAddress', label: 'Billing address', description: 'Each column adds a line' },
  { value: 'taxId', label: 'Tax ID' },
]

interface MemberColumnListProps {
  header: Header
  /** Undefined while the columns cannot be changed. */
  onChange: ((columns: MemberColumn[]) => void) | undefined
}

export function MemberColumnList({ header, onChange }: MemberColumnListProps): ReactElement {
  const { columns, samples } = header
  const [isEditing, setIsEditing] = useState(false)
  const [selectedIndex, setSelectedIndex] = useState(0)
  const sheet = useDisclosure()
  const headings = header.headings.map((heading, index) => heading.trim() || `Column ${index + 1}`)
  const getField = (index: number): ImportField | null =>
    columns.find((column) => column.index === index)?.field ?? null
  const formatHeadings = (field: ImportField | null): string =>
    headings.filter((_, index) => getField(index) === field).join(', ')

  function renderPicker(heading: string, index: number): ReactElement {
    const field = getField(index)
    return (
      <PickerButton
        key={index}
        label={heading}
        hint={samples[index] ? `For example: ${createPreview(samples[index])}` : undefined}
        valueText={FIELD_OPTIONS.find(({ value }) => value && value === field)?.label}
        placeholder="Not imported"
        onPress={() => {
          setSelectedIndex(index)
          if (onChange) sheet.onOpen()
        }}
      />
    )
  }

  const summary = (
    <>
      {FIELD_OPTIONS.filter(({ value }) => value && formatHeadings(value)).map(
        ({ value, label }) => (
          <DetailRow key={value} label={label} value={formatHeadings(value)} />
        ),
      )}
      {formatHeadings(null) !== '' && (
        <Text variant="caption" color="secondary">
          Not imported: {formatHeadings(null)}
        </Text>
      )}
    </>
  )

  return (
    <>
      <Text role="heading" variant="overline" color="secondary">
        Columns
      </Text>
      {isEditing ? headings.map(renderPicker) : summary}
      <Button
        variant="secondary"
        label={isEditing ? 'Done' : 'Change columns'}
        isDisabled={!isEditing && !onChange}
        onPress={() => setIsEditing(!isEditing)}
      />
      <OptionSheet
        {...sheet}
        title={headings[selectedIndex] ?? ''}
        options={FIELD_OPTIONS}
        selectedValues={[getField(selectedIndex)]}
        onSelect={(field) => onChange?.(assignColumn(columns, selectedIndex, field))}
      />
    </>
  )
}
