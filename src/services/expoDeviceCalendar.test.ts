const mockPlatform = { OS: 'ios' }
const mockExpoCalendar = {
  EntityTypes: { EVENT: 'event' },
  ExpoCalendarEvent: { get: jest.fn() },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  listEvents: jest.fn(),
}
jest.doMock('react-native', () => ({ Platform: mockPlatform }))
jest.doMock('expo-calendar', () => mockExpoCalendar)
const { expoDeviceCalendar } = require('./expoDeviceCalendar')

const ENTRY = { title: 'Planning', start: 2000, end: 3000, timeZone: 'UTC', location: null }
const REFERENCE = { id: 'saved', start: 1000 }

function createCalendar(id, properties) {
  return { ...properties, createEvent: async () => ({ id: `entry in ${id}` }) }
}

it('updates the saved entry on iOS', async () => {
  mockPlatform.OS = 'ios'
  const update = jest.fn()
  mockExpoCalendar.listEvents.mockResolvedValue([{ id: 'other' }, { id: 'saved', update }])

  await expoDeviceCalendar.saveEntry(ENTRY, REFERENCE)

  expect(update).toHaveBeenCalledWith({
    title: 'Planning',
    startDate: new Date(2000),
    endDate: new Date(3000),
    timeZone: 'UTC',
    location: null,
  })
})

it('creates a deleted entry again in Android’s primary writable calendar', async () => {
  mockPlatform.OS = 'android'
  mockExpoCalendar.ExpoCalendarEvent.get.mockRejectedValue(new Error('Event not found'))
  mockExpoCalendar.getCalendars.mockResolvedValue([
    createCalendar('holidays', { allowsModifications: false, isPrimary: true }),
    createCalendar('family', { allowsModifications: true }),
    createCalendar('personal', { allowsModifications: true, isPrimary: true }),
  ])

  expect(await expoDeviceCalendar.saveEntry(ENTRY, REFERENCE)).toEqual({
    id: 'entry in personal',
    start: 2000,
  })
})
