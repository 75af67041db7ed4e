import { listUnprintableCharacters, normalizePrintedText } from './printableText'

it.each([
  'Nguyễn Thị Ánh',
  'Łukasz Ærø № 5 – €',
  '王小明',
  '陳美麗',
  '𠮷田 髙橋 山﨑 ㈱',
  'ｶﾀｶﾅ〒100',
  '김민준',
])('accepts %s', (text) => {
  expect(listUnprintableCharacters(text)).toEqual([])
})

it.each([
  ['Ali علي', 'علي'],
  ['דן', 'דן'],
  ['สมชาย', 'สมชาย'],
  ['राम', 'राम'],
  ['Gift 🎁🎁', '🎁'],
])('names each unprintable character of %s once', (text, expectedCharacters) => {
  expect(listUnprintableCharacters(text).join('')).toBe(expectedCharacters)
})

it('composes accents, and removes characters that have no appearance', () => {
  expect(normalizePrintedText('\u202aZoe\u0308\u202c\t1\u202f000\r\n')).toBe('Zoë 1 000\n')
})
