import { createExcerpt } from './createExcerpt'

it.each([
  ['Which road?\nHello. It is Birch Road. Thanks!', 'It is Birch Road.'],
  ['Could you please send it to 12 Birch Road instead?', '…send it to 12 Birch Road instead?'],
  ['Any news?', null],
])('quotes %j as %j', (text, expectedExcerpt) => {
  expect(createExcerpt(text, ['birch', 'road'])).toBe(expectedExcerpt)
})
