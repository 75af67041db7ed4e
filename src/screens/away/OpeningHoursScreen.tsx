import type { ReactElement } from 'react'
import { Controller } from 'react-hook-form'
import { awayFieldsSchema, updateAwaySettings } from '@domain/away/commands'
import { WEEKDAY_NAMES } from '@domain/away/openingHours'
import { createEdit } from '@domain/core/commands/expectations'
import { formatTimeZone } from '@domain/core/values/timeFormat'
import { EditorScreen } from '@/components/EditorScreen'
import { useDraftForm } from '@/components/form/useDraftForm'
import { ListGroup } from '@/components/ListGroup'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { useBusiness } from '@/store/hooks/useBusiness'
import { AwayReplyCard } from './AwayReplyCard'
import { WeekdayRow } from './WeekdayRow'

export function OpeningHoursScreen({ navigation }: ScreenProps<'OpeningHours'>): ReactElement {
  const { away, timeZone } = useBusiness()
  const draft = useDraftForm('business/away', awayFieldsSchema, away)
  const { control, handleSubmit } = draft.form

  const saveSettings = handleSubmit(async (fields) => {
    await draft.submitCommand(updateAwaySettings, createEdit(draft.initialValues, fields))
    navigation.goBack()
  })

  return (
    <EditorScreen title="Opening hours" draft={draft} onSubmit={saveSettings}>
      <Section title="While you are away">
        <AwayReplyCard control={control} />
      </Section>
      <Section title="Open on">
        <Text variant="caption" color="secondary">
          In {formatTimeZone(timeZone)} time, the time zone of your business.
        </Text>
        <ListGroup>
          {WEEKDAY_NAMES.map((weekdayName, index) => (
            <Controller
              key={weekdayName}
              control={control}
              name={`openingHours.${index}`}
              render={({ field: { value, onChange } }) => (
                <WeekdayRow weekdayName={weekdayName} hours={value} onChange={onChange} />
              )}
            />
          ))}
        </ListGroup>
      </Section>
    </EditorScreen>
  )
}
