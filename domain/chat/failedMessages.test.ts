import { randomUUID } from 'node:crypto'
import { ChangeSet } from '@domain/core/commands/ChangeSet'
import { appendMessage } from './appendMessage'
import { resumeWait, revertFailure } from './failedMessages'
import { chatMessageCollection, conversationCollection } from './records'

let records
let question
let reply

function appendText({ isFromCustomer }) {
  const fields = { conversationId: 'thread', senderId: 'sender', text: 'Hi', attachmentIds: [] }
  return appendMessage(records, { ...fields, id: randomUUID(), isFromCustomer })
}

function failText({ id }) {
  records.update(chatMessageCollection, id, { status: 'failed' })
  const messages = records
    .listChanges()
    .filter(({ collection }) => collection === chatMessageCollection)
    .map(({ record }) => record)
    .sort((first, second) => second.sentAt - first.sentAt)
  resumeWait(records, 'thread', messages)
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
  failText(reply)

  expect(getWaitStart()).toBe(question.sentAt)
})

it('does not resume the wait after a later reply', () => {
  appendText({ isFromCustomer: false })

  failText(reply)

  expect(getWaitStart()).toBeNull()
})

it('resumes the wait when two consecutive texts both fail', () => {
  const secondReply = appendText({ isFromCustomer: false })

  failText(reply)
  failText(secondReply)

  expect(getWaitStart()).toBe(question.sentAt)
})

it('does not resume the wait of a chat that has been marked as done since', () => {
  records.update(conversationCollection, 'thread', { resolvedAt: reply.sentAt + 1 })

  failText(reply)

  expect(getWaitStart()).toBeNull()
})

it('ends the resumed wait when the text is sent again', () => {
  failText(reply)

  revertFailure(records, reply)

  expect(getWaitStart()).toBeNull()
})

it('keeps a later question waiting when the text is sent again', () => {
  failText(reply)
  const laterQuestion = appendText({ isFromCustomer: true })

  revertFailure(records, reply)

  expect(getWaitStart()).toBe(laterQuestion.sentAt)
})
