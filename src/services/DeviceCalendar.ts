import { z } from 'zod'

export interface CalendarEntry {
  title: string
  start: number
  end: number
  timeZone: string
  location: string | null
}

/** Identifies a saved entry. `start` is its start time when it was last saved. */
export const entryReferenceSchema = z.object({ id: z.string(), start: z.number() })
export type EntryReference = z.infer<typeof entryReferenceSchema>

/** The phone's own calendar. */
export interface DeviceCalendar {
  /** Prompts if the user has not decided yet. The other methods need a result of true. */
  requestPermission(): Promise<boolean>
  /** Updates the entry of `reference`. Creates one if there is none, or if the user deleted it. */
  saveEntry(entry: CalendarEntry, reference: EntryReference | undefined): Promise<EntryReference>
  /** Does nothing if the entry no longer exists. */
  deleteEntry(reference: EntryReference): Promise<void>
}
