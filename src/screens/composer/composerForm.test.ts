import { createComposerValues, isDraftIncomplete } from './composerForm'

const UNLOADED = { from: 'support@shop.example', to: ['ana@example.com'], lastSeenMessageCount: 1 }
const LOADED = { ...UNLOADED, cc: ['bob@example.com'], parentMessageId: 'message-1' }

it.each([
  ['the customer’s message loads', {}, {}, true],
  ['a supplier’s message loads', {}, { to: ['pat@supplier.example'] }, false],
  ['a newer message arrives', {}, { lastSeenMessageCount: 2 }, false],
  ['its author has typed a Cc', { cc: 'eve@example.com' }, {}, false],
  ['it already answers a message', { parentMessageId: 'message-0' }, {}, false],
])('decides whether a draft takes From and Cc when %s', (_, edits, changes, expected) => {
  const initialValues = createComposerValues(UNLOADED)
  const draft = { ...initialValues, body: 'Sorry', ...edits }
  const defaults = createComposerValues({ ...LOADED, ...changes })

  expect(isDraftIncomplete(draft, initialValues, defaults)).toBe(expected)
})
