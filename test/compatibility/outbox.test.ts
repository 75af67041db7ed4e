import { resolveCommand } from '@/store/outbox/outboxEntry'
import { openFakeSession } from '../support/fakeSession'
import { MemoryStorage } from '../support/MemoryStorage'
import { BUSINESS_ID, EARLIER_REQUESTS, LATER_REQUESTS } from './recording'

jest.useFakeTimers()

it('opens every command that version 1.0 left in the outbox', async () => {
  const commands = [...EARLIER_REQUESTS, ...LATER_REQUESTS].filter(({ command }) => command)
  const storage = new MemoryStorage()
  commands.forEach(({ id, command, payload }, sequence) => {
    const entry = {
      formatVersion: 1,
      id,
      sequence,
      businessId: BUSINESS_ID,
      type: command,
      payload,
      description: { title: command },
      uploads: [],
      draft: null,
      createdAt: Date.now(),
      queuedAt: Date.now(),
      status: 'queued',
      failureCount: 0,
      errorMessage: null,
    }
    storage.entries.set(`tilldesk/user/outbox/${id}`, JSON.stringify(entry))
  })

  const { session } = await openFakeSession({ storage })

  expect(session.outbox.listEntries().filter(resolveCommand)).toMatchObject(
    commands.map(({ command, payload }) => ({ type: command, payload, status: 'queued' })),
  )
})
