import { useState, type ReactElement } from 'react'
import { getDay } from '@domain/core/values/time'
import { formatDateTime } from '@domain/core/values/timeFormat'
import { createEvent, deleteEvent, updateEvent } from '@domain/events/commands'
import { eventCollection, type CalendarEvent } from '@domain/events/records'
import { DeleteRecordButton } from '@/components/DeleteRecordButton'
import { EditorScreen } from '@/components/EditorScreen'
import { TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { WRAPPING_LINE } from '@/components/form/wrappingLine'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { createId } from '@/services/createId'
import { showSuccess } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useEditedRecord } from '@/store/hooks/useEditedRecord'
import { useSession } from '@/store/hooks/useSession'
import { AttendeesField } from './AttendeesField'
import { CalendarEntryCard } from './CalendarEntryCard'
import {
  createDefaultPeriod,
  createEventEdit,
  eventFormSchema,
  getFormValues,
  type EventFormValues,
} from './eventForm'
import { PeriodField } from './PeriodField'
import { useCalendarEntry } from './useCalendarEntry'

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>): ReactElement {
  const { id, day } = route.params
  const draftKey = `event/${id ?? 'new'}`
  const { record, unavailableStatus } = useEditedRecord(eventCollection, id, draftKey)
  if (unavailableStatus) return <RecordUnavailableScreen title="Event" status={unavailableStatus} />
  return <EventForm key={draftKey} draftKey={draftKey} event={record} day={day} />
}

interface EventFormProps {
  draftKey: string
  event: CalendarEvent | undefined
  /** The day of a new event. Defaults to today. */
  day: string | undefined
}

function EventForm({ draftKey, event, day }: EventFormProps): ReactElement {
  const navigation = useAppNavigation()
  const { userId } = useSession()
  const { timeZone } = useBusiness()
  const [eventId] = useState(() => event?.id ?? createId())
  const [newValues] = useState((): EventFormValues => {
    const now = Date.now()
    const period = createDefaultPeriod(day ?? getDay(now, timeZone), timeZone, now)
    return { title: '', period, attendeeIds: [userId], location: '' }
  })
  const storedValues = event ? getFormValues(event) : newValues
  const draft = useDraftForm(draftKey, eventFormSchema, storedValues)
  const { control, handleSubmit } = draft.form
  const calendarEntry = useCalendarEntry(eventId)

  const saveEvent = handleSubmit(async (values) => {
    const { period, ...otherValues } = values
    let fields = { ...otherValues, ...period }
    if (event) {
      const { changes, previous } = createEventEdit(draft.initialValues, values)
      const hasChanges = Object.keys(changes).length > 0
      if (hasChanges) await draft.submitCommand(updateEvent, { eventId, changes, previous })
      else draft.discardDraft()
      // Includes what a colleague has changed since the form opened.
      fields = { ...event, ...changes }
    } else {
      await draft.submitCommand(createEvent, { eventId, ...fields })
    }
    navigation.goBack()
    const { title, start, end, location = null } = fields
    // The event may have left the day that the agenda shows.
    showSuccess(`Event saved for ${formatDateTime(start, timeZone)}`)
    await calendarEntry.syncEntry({ title, start, end, location, timeZone })
  })

  async function deleteEventAndEntry(): Promise<void> {
    await draft.submitCommand(deleteEvent, { eventId })
    void calendarEntry.syncEntry(null)
  }

  return (
    <EditorScreen title={event ? 'Edit event' : 'New event'} draft={draft} onSubmit={saveEvent}>
      <TextField
        control={control}
        name="title"
        label="Title"
        autoFocus={!event}
        {...WRAPPING_LINE}
      />
      <PeriodField control={control} />
      <AttendeesField control={control} />
      <TextField
        control={control}
        name="location"
        label="Location"
        icon="location-outline"
        placeholder="A place or a meeting link"
      />
      <CalendarEntryCard controls={calendarEntry} />
      {event && <DeleteRecordButton noun={eventCollection.noun} onDelete={deleteEventAndEntry} />}
    </EditorScreen>
  )
}
