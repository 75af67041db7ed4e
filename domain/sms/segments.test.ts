import { measureSms } from './segments'

it.each([
  ['no text', '', 'GSM-7', 0, 160],
  ['160 letters', 'a'.repeat(160), 'GSM-7', 1, 0],
  ['161 letters', 'a'.repeat(161), 'GSM-7', 2, 145],
  ['307 letters', 'a'.repeat(307), 'GSM-7', 3, 152],
  ['accents of the default alphabet', 'Müller à Ñ', 'GSM-7', 1, 150],
  ['80 extension characters', '€'.repeat(80), 'GSM-7', 1, 0],
  ['81 extension characters', '€'.repeat(81), 'GSM-7', 2, 143],
  ['an escape at a boundary', `${'a'.repeat(152)}€${'a'.repeat(152)}`, 'GSM-7', 3, 152],
  ['a curly apostrophe', 'It’s', 'UCS-2', 1, 66],
  ['an extension character in UCS-2', 'я€', 'UCS-2', 1, 68],
  ['70 Cyrillic letters', 'я'.repeat(70), 'UCS-2', 1, 0],
  ['71 Cyrillic letters', 'я'.repeat(71), 'UCS-2', 2, 63],
  ['35 emoji', '😀'.repeat(35), 'UCS-2', 1, 0],
  ['a surrogate pair at a boundary', '😀'.repeat(67), 'UCS-2', 3, 65],
])('measures %s', (_name, text, encoding, segmentCount, remainingCount) => {
  expect(measureSms(text)).toEqual({ encoding, segmentCount, remainingCount })
})
