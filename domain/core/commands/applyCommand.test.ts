import { businessRecordSchema, defineCollection } from '../records/collection'
import { applyCommand } from './applyCommand'
import { ChangeSet } from './ChangeSet'

const notes = defineCollection({ name: 'notes', noun: 'note', schema: businessRecordSchema })

function runApply(changeRecords) {
  const command = {
    type: 'editNote',
    permission: null,
    listTargets: () => [[notes, 'target']],
    listReads: () => [[notes, 'read']],
    apply: (_, { records }) => changeRecords(records),
  }
  const readNote = (_, id) => ({ id, businessId: 'shop', createdAt: 1, updatedAt: 1 })
  const records = new ChangeSet('shop', 2, readNote)
  applyCommand({ command, payload: null, businessId: 'shop', userId: 'user' }, records)
  return records.listChanges()
}

it('lets a command delete its target', () => {
  expect(runApply((records) => records.delete(notes, 'target'))).toEqual([
    { collection: notes, id: 'target', record: undefined },
  ])
})

it('throws when a command reads a record that it did not declare', () => {
  expect(() => runApply((records) => records.getBusiness())).toThrow(
    'editNote reads businesses/shop, which listReads omits',
  )
})

it('throws when a command writes a record that it declared as a read', () => {
  expect(() => runApply((records) => records.update(notes, 'read', {}))).toThrow(
    'editNote writes notes/read, which listTargets omits',
  )
})

it('throws when a command deletes a record that it did not declare', () => {
  expect(() => runApply((records) => records.delete(notes, 'other'))).toThrow(
    'editNote writes notes/other, which listTargets omits',
  )
})
