import { z } from 'zod'
import { encodeRecord } from './document'
import { defineCollection, storedRecordSchema } from './records/collection'
import { timestampSchema } from './values/time'

it('encodes a field as a Timestamp by its schema, whatever its name', () => {
  const collection = defineCollection({
    name: 'notes',
    noun: 'note',
    schema: storedRecordSchema.extend({
      deadline: timestampSchema.nullable().default(null),
      wrapAt: z.int(),
    }),
  })

  expect(encodeRecord(collection, { deadline: 5, wrapAt: 80 })).toEqual({
    deadline: new Date(5),
    wrapAt: 80,
  })
})
