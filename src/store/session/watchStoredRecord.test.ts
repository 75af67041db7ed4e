import { taskCollection } from '@domain/tasks/records'
import { RecordStore } from '../records/RecordStore'
import { watchStoredRecord } from './watchStoredRecord'

const TASK = { id: 'task', businessId: 'shop', createdAt: 1, updatedAt: 1 }

describe('after the outcome that created a record has overtaken its first snapshot', () => {
  let records
  let observer

  beforeEach(() => {
    records = new RecordStore()
    function watchRecord(_collection, _id, newObserver) {
      observer = newObserver
      return () => undefined
    }
    const target = { scope: 'shop', collection: taskCollection, id: 'task' }
    watchStoredRecord({ backend: { watchRecord }, records }, target)
    records.storeRecords('shop', taskCollection, [TASK])
    observer.next(undefined)
  })

  it('keeps the record', () => {
    expect(records.findRecord('shop', taskCollection, 'task')).toEqual(TASK)
  })

  it('deletes the record if a new listener does not find it either', () => {
    observer.next(undefined)

    expect(records.findRecord('shop', taskCollection, 'task')).toBeUndefined()
  })
})
