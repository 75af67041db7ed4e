import { createEdit, requireExpectedValues, requireUnchangedFields } from './expectations'

function findConflict(check) {
  try {
    return check()
  } catch (refusal) {
    return refusal.repair.conflict
  }
}

describe('an edit of the title', () => {
  const edit = createEdit({ title: 'Old', notes: '' }, { title: 'Mine', notes: '' })
  const findEditConflict = (record, payload = edit) =>
    findConflict(() =>
      requireUnchangedFields(record, payload, () => ({
        title: { label: 'Title', text: record.title },
      })),
    )

  it('conflicts with another edit of the title', () => {
    expect(findEditConflict({ title: 'Theirs' })).toEqual({
      details: [{ label: 'Title', text: 'Theirs' }],
      override: { previous: { title: 'Theirs' } },
    })
  })

  it('does not conflict with an edit of another field', () => {
    expect(findEditConflict({ title: 'Old', notes: 'Theirs' })).toBeUndefined()
  })

  it('does not conflict with an equal edit', () => {
    expect(findEditConflict({ title: 'Mine' })).toBeUndefined()
  })

  it('does not conflict without previous values', () => {
    expect(findEditConflict({ title: 'Theirs' }, { changes: edit.changes })).toBeUndefined()
  })
})

it('reports only the expected values that are set and differ', () => {
  const payload = { expectedTotal: 100, expectedRecipient: 'a@example.com' }

  const conflict = findConflict(() =>
    requireExpectedValues(payload, 'It changed.', {
      expectedTotal: { value: 999, label: 'Total', text: '$9.99' },
      expectedRecipient: { value: 'a@example.com', label: 'To', text: 'a@example.com' },
      expectedCount: { value: 1, label: 'Count', text: '1' },
    }),
  )

  expect(conflict).toEqual({
    details: [{ label: 'Total', text: '$9.99' }],
    override: { expectedTotal: 999 },
  })
})
