import { formatFileSize, normalizeMime, sanitizeFileName } from './fileMetadata'

it.each([
  ['Größe 😀.pdf', 'Größe 😀.pdf'],
  ['../../notes.txt', '_.._notes.txt'],
  ['two\r\nlines.txt', 'two_lines.txt'],
  ['photo\u202egpj.exe', 'photo_gpj.exe'],
  ['..', 'attachment'],
  ['', 'attachment'],
  [`${'猫'.repeat(300)}.jpeg`, `${'猫'.repeat(65)}.jpeg`],
])('sanitises file name %#', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName)
})

it.each([
  ['Text/Plain; charset=utf-8', 'text/plain'],
  ['text/plain\r\nX-Extra: 1', 'application/octet-stream'],
  ['', 'application/octet-stream'],
])('normalises the media type %j', (mime, expectedMime) => {
  expect(normalizeMime(mime)).toBe(expectedMime)
})

it.each([
  [0, '0 B'],
  [1536, '2 KB'],
  [1_048_000, '1 MB'],
  [20_971_520, '20 MB'],
])('formats %d bytes', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText)
})
