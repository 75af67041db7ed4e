import { describeError } from './logError'

it('leaves the message of an error out of the log', () => {
  expect(
    JSON.stringify(describeError(new Error('535 bad password hunter2\nDear Ana'))),
  ).not.toMatch(/hunter2|Ana/)
})
