import { createConflict, Refusal } from '@domain/core/refusal'
import { createTask, updateTask } from '@domain/tasks/commands'
import { BUSINESS_ID, openFakeSession } from '@test/support/fakeSession'
import { UnreachableError } from '../Backend'
import { discardEntry, resendEntry, undoEntry, withdrawForEditing } from './repairEntry'

jest.useFakeTimers()

const HOLD_MS = 5000
const DRAFT = {
  key: 'task/a',
  values: { title: 'Mine', status: 'todo' },
  initialValues: { title: 'Old', status: 'todo' },
}
const TITLE_CONFLICT = createConflict('Changed', {
  details: [{ label: 'Title', text: 'Theirs' }],
  override: { previous: { title: 'Theirs' } },
})

let phone

beforeEach(async () => {
  phone = await openFakeSession()
})

async function enqueue(command, payload, options) {
  const entryId = await phone.session.outbox.enqueue(BUSINESS_ID, command, payload, options)
  await jest.advanceTimersByTimeAsync(0)
  return entryId
}

function queueRename(options) {
  const payload = { taskId: 'a', changes: { title: 'Mine' }, previous: { title: 'Old' } }
  return enqueue(updateTask, payload, { draft: DRAFT, ...options })
}

function queueCreation(taskId, options) {
  return enqueue(createTask, { taskId, title: 'New', status: 'todo' }, options)
}

function queueCompletion() {
  return enqueue(updateTask, { taskId: 'a', changes: { status: 'done' } })
}

function rejectLastRequest(error) {
  phone.requests.at(-1).reject(error)
  return jest.advanceTimersByTimeAsync(0)
}

async function acknowledgeLastRequest() {
  await jest.advanceTimersByTimeAsync(0)
  phone.requests.at(-1).resolve({ records: [], deleted: [] })
  await jest.advanceTimersByTimeAsync(0)
}

function findDraft() {
  return phone.session.drafts.find(BUSINESS_ID, DRAFT.key)
}

describe('a conflict with a dependent command', () => {
  let entry

  beforeEach(async () => {
    const entryId = await queueRename()
    await queueCompletion()
    await rejectLastRequest(TITLE_CONFLICT)
    entry = phone.session.outbox.findEntry(entryId)
  })

  it('blocks the dependent command', () => {
    expect(phone.requests).toHaveLength(1)
  })

  it('still blocks it after a restart', async () => {
    expect((await phone.restart()).requests).toEqual([])
  })

  it('is sent anyway under a new command id, with the value that its author has seen', async () => {
    await resendEntry(phone.session, entry)
    await jest.advanceTimersByTimeAsync(0)

    expect(phone.requests[1].id).not.toBe(entry.id)
    expect(phone.requests[1].payload.previous).toEqual({ title: 'Theirs' })
  })

  it('sends the dependent command after the repaired one', async () => {
    await resendEntry(phone.session, entry)
    await acknowledgeLastRequest()

    expect(phone.requests.map(({ payload }) => payload.changes)).toEqual([
      { title: 'Mine' },
      { title: 'Mine' },
      { status: 'done' },
    ])
  })

  it('sends the dependent command after a discard', async () => {
    discardEntry(phone.session, entry)
    await jest.advanceTimersByTimeAsync(0)

    expect(phone.requests[1].payload.changes).toEqual({ status: 'done' })
  })

  it('opens for editing with only its author’s own changes', () => {
    withdrawForEditing(phone.session, entry.id)

    expect(findDraft().values).toEqual({ title: 'Mine' })
  })
})

it('returns the whole form of a refused command', async () => {
  await queueRename()

  await rejectLastRequest(new Refusal('not-found', 'Gone'))

  expect(findDraft()).toMatchObject({ values: DRAFT.values, initialValues: DRAFT.initialValues })
})

it('redirects a dependent command to the record that its creation duplicates', async () => {
  await queueCreation('a')
  await queueCompletion()

  const duplicate = { newId: 'a', existingId: 'existing' }
  await rejectLastRequest(new Refusal('already-exists', 'Exists', { duplicate }))

  expect(phone.requests[1].payload.taskId).toBe('existing')
})

it('redirects a command that is queued after the refusal of a duplicate and a restart', async () => {
  await queueCreation('a')
  const duplicate = { newId: 'a', existingId: 'existing' }
  await rejectLastRequest(new Refusal('already-exists', 'Exists', { duplicate }))
  phone = await phone.restart()

  await queueCompletion()

  expect(phone.requests[0].payload.taskId).toBe('existing')
})

it('redirects a dependent command to the id with which a refused creation is resubmitted', async () => {
  const replacedId = await queueCreation('a')
  await queueCompletion()
  await rejectLastRequest(new Refusal('failed-precondition', 'No'))

  await queueCreation('b', { replacedId })
  await acknowledgeLastRequest()

  expect(phone.requests[2].payload).toEqual({ taskId: 'b', changes: { status: 'done' } })
})

describe('a command that can be undone', () => {
  let entryId

  beforeEach(async () => {
    entryId = await queueRename({ holdMs: HOLD_MS })
    await jest.advanceTimersByTimeAsync(HOLD_MS - 1)
  })

  it('is sent when its hold ends', async () => {
    expect(phone.requests).toHaveLength(0)

    await jest.advanceTimersByTimeAsync(1)

    expect(phone.requests).toHaveLength(1)
  })

  it('is never sent after Undo, and returns its draft', async () => {
    undoEntry(phone.session, entryId)
    await jest.advanceTimersByTimeAsync(HOLD_MS)

    expect(phone.requests).toEqual([])
    expect(findDraft().values).toEqual(DRAFT.values)
  })
})

it('cannot take back a command whose response was lost, even after a restart', async () => {
  const entryId = await queueRename()
  await rejectLastRequest(new UnreachableError())
  phone.network.setConnected(false)

  const { session } = await phone.restart()

  expect(undoEntry(session, entryId)).toBe(false)
})
