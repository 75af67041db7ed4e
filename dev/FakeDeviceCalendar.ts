import type { CalendarEntry, DeviceCalendar, EntryReference } from '@/services/DeviceCalendar'

/** Keeps entries in memory. expo-calendar works neither in Expo Go nor in a browser. */
export class FakeDeviceCalendar implements DeviceCalendar {
  isPermissionGranted = true
  private readonly entriesById = new Map<string, CalendarEntry>()
  private createdCount = 0

  listEntries(): CalendarEntry[] {
    return [...this.entriesById.values()]
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted
  }

  async saveEntry(entry: CalendarEntry, reference?: EntryReference): Promise<EntryReference> {
    const isStored = reference !== undefined && this.entriesById.has(reference.id)
    const id = isStored ? reference.id : `entry-${++this.createdCount}`
    this.entriesById.set(id, entry)
    return { id, start: entry.start }
  }

  async deleteEntry({ id }: EntryReference): Promise<void> {
    this.entriesById.delete(id)
  }
}
