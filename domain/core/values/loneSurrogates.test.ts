import fc from 'fast-check'
import { z } from 'zod'
import { parseOrRefuse } from '../refusal'
import { replaceLoneSurrogates } from './loneSurrogates'
import { createPreview, truncateText } from './text'

it.each([
  ['a\ud83d', 'a\ufffd'],
  ['\ude00\ud83d', '\ufffd\ufffd'],
  ['😀', '😀'],
  [{ 'key\ud83d': [{ name: '\ude00', qty: 1 }] }, { 'key\ufffd': [{ name: '\ufffd', qty: 1 }] }],
  [{ at: new Date(0) }, { at: new Date(0) }],
])('replaces the lone surrogates of %j', (value, expectedValue) => {
  expect(replaceLoneSurrogates(value)).toEqual(expectedValue)
})

it('replaces a lone surrogate in a parsed request', () => {
  expect(parseOrRefuse(z.object({ name: z.string() }), { name: 'Ana \ud83d' })).toEqual({
    name: 'Ana \ufffd',
  })
})

it('does not split the pair at which a preview stops reading', () => {
  expect(createPreview(`Hi${' '.repeat(1997)}😀`)).toBe('Hi …')
})

it('truncates any text to well-formed text', () => {
  const isWellFormed = (text, maxLength) => truncateText(text, maxLength).isWellFormed()
  const property = fc.property(
    fc.string({ unit: 'binary' }),
    fc.integer({ min: 1, max: 20 }),
    isWellFormed,
  )

  expect(fc.check(property, { seed: 1 }).counterexample).toBeNull()
})
