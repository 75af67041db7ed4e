import { getTaskGroup } from './taskGroups'

it.each([
  ['todo', '2027-02-28', 'overdue'],
  ['doing', '2027-03-01', 'today'],
  ['todo', '2027-03-02', 'upcoming'],
  ['todo', null, 'undated'],
  ['done', '2027-02-28', 'completed'],
])('puts a %s task due on %s into %s on 1 March', (status, dueDate, expectedGroup) => {
  expect(getTaskGroup({ status, dueDate }, '2027-03-01')).toBe(expectedGroup)
})
