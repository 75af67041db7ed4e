import { z } from 'zod'
import { describeError } from './describeError'
import { InternalError } from './InternalError'

it.each([
  ['a server’s reply', new Error('535 bad password hunter2\nDear Ana')],
  ['a quoted header', new TypeError('"Bearer hunter2" is an invalid header value')],
  ['a stack trace inside a mail', new Error('Cannot parse:\n    at Ana (hunter2:1:2)')],
  ['a cause', new Error('Failed', { cause: new SyntaxError('"hunter2" is not valid JSON') })],
  ['a field of free text', Object.assign(new Error(), { reason: 'Wrong password hunter2' })],
  ['a thrown string', 'hunter2'],
  ['a value that fails a schema', z.int().safeParse('hunter2', { reportInput: true }).error],
])('leaves out the text of %s', (_, error) => {
  expect(JSON.stringify(describeError(error))).not.toMatch(/hunter2|Ana/)
})

it.each([
  new InternalError('Unknown job kind: fax'),
  new TypeError("Cannot read properties of undefined (reading 'total')"),
  new TypeError("Cannot read property 'total' of undefined"),
  new Error('9 FAILED_PRECONDITION: The query requires an index.'),
  new Error('The specified bucket does not exist.'),
])('keeps the message of %s', (error) => {
  expect(describeError(error)).toMatchObject([{ message: error.message }])
})

it('names the system error behind a failed request', () => {
  const cause = Object.assign(new Error(), { code: 'ECONNREFUSED', syscall: 'connect' })

  expect(describeError(new TypeError('fetch failed', { cause }))).toMatchObject([
    { name: 'TypeError' },
    { code: 'ECONNREFUSED', syscall: 'connect' },
  ])
})

it('names the fields that fail a schema', () => {
  const { error } = z.object({ teamId: z.string() }).safeParse({})

  expect(describeError(error)).toMatchObject([{ issues: ['teamId: invalid_type'] }])
})

it('keeps the frames of a Hermes stack', () => {
  const stack = 'Error: Failed\n    at save (address at index.android.bundle:1:2345)'

  expect(describeError({ message: 'Failed', stack })).toMatchObject([
    { frames: ['at save (address at index.android.bundle:1:2345)'] },
  ])
})

it('ends a circular chain of causes', () => {
  const error = new Error()
  error.cause = error

  expect(describeError(error)).toHaveLength(4)
})
