import { randomUUID } from 'node:crypto'
import { ChangeSet } from '@domain/core/commands/ChangeSet'
import { appendMessage } from './appendMessage'
import { resumeWait, revertFailure } from './failedMessages'
import { conversationCollection } from './records'

let records
let question
let reply

function appendText({ isFromCustomer }) {
  const fields = { conversationId: 'thread', senderId: 'sender', text: 'Hi', attachmentIds: [] }
  return appendMessage(records, { ...fields, id: randomUUID(), isFromCustomer })
}

function getWaitStart() {
  return records.get(conversationCollection, 'thread').firstUnansweredAt
}

beforeEach(() => {
  records = new ChangeSet('shop', 5000, () => undefined)
  const fields = { kind: 'sms', participantIds: [], lastMessageAt: 0, unreadCount: 0 }
  records.create(conversationCollection, 'thread', fields)
  question = appendText({ isFromCustomer: true })
  reply = appendText({ isFromCustomer: false })
})

it('resumes the wait from the question that a failed text answered', () => {
  resumeWait(records, reply)

  expect(getWaitStart()).toBe(question.sentAt)
})

it('does not resume the wait after a later reply', () => {
  appendText({ isFromCustomer: false })

  resumeWait(records, reply)

  expect(getWaitStart()).toBeNull()
})

it('ends the resumed wait when the text is sent again', () => {
  resumeWait(records, reply)

  revertFailure(records, reply)

  expect(getWaitStart()).toBeNull()
})

it('keeps a later question waiting when the text is sent again', () => {
  resumeWait(records, reply)
  const laterQuestion = appendText({ isFromCustomer: true })

  revertFailure(records, reply)

  expect(getWaitStart()).toBe(laterQuestion.sentAt)
})
