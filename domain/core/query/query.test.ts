import { tasksDueBeforeQuery } from '@domain/tasks/queries'
import { getAggregateKey } from './query'

function getKey(status, dueDate) {
  return getAggregateKey(tasksDueBeforeQuery({ businessId: 'shop', status: [status], dueDate }))
}

it('keeps the key of an aggregate when the clock moves its bound', () => {
  expect(getKey('todo', '2027-01-02')).toBe(getKey('todo', '2027-01-01'))
})

it('changes the key of an aggregate with any other condition', () => {
  expect(getKey('doing', '2027-01-01')).not.toBe(getKey('todo', '2027-01-01'))
})
