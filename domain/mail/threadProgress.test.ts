import fc from 'fast-check'
import { countMessage, hasUnseenMessages, threadProgressSchema } from './threadProgress'

const messageArbitrary = fc.record({
  authorId: fc.constantFrom(null, 'olive', 'adam', 'bea'),
  kind: fc.constantFrom('normal', 'autoReply'),
})

it('finds an unseen message exactly when the whole thread holds one', () => {
  const property = fc.property(fc.array(messageArbitrary), fc.nat(10), (messages, seenCount) => {
    const thread = messages.reduce(
      (progress, message) => ({ ...progress, ...countMessage(progress, message) }),
      threadProgressSchema.parse({}),
    )
    const isExpected = messages
      .slice(seenCount)
      .some(({ kind, authorId }) => kind === 'normal' && authorId !== 'olive')
    return hasUnseenMessages(thread, seenCount, 'olive') === isExpected
  })

  expect(fc.check(property, { seed: 1, numRuns: 500 }).counterexample).toBeNull()
})
