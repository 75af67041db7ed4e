import { listEnteredTexts } from './listEnteredTexts'

it('lists the changed fields of a draft, with nested ones', () => {
  const initialValues = { date: '2027-01-08', reason: '', lines: [] }
  const values = {
    ...initialValues,
    reason: 'Broken',
    lines: [{ name: 'Mug', price: '5', tax: '' }],
  }

  expect(listEnteredTexts({ initialValues, values })).toEqual(['Broken', 'Mug', '5'])
})
