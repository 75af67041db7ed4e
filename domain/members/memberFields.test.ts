import { createPhoneSchema } from './memberFields'

it.each([
  ['direction marks', '\u202a+44 20\u200e 7946 0958\u202c'],
  ['narrow spaces', '+44\u202f20\u20097946\u20070958'],
  ['one narrow space near the end', '+44 20 7946 09\u202f58'],
  ['non-breaking hyphens', '020\u20117946\u20110958'],
  ['a full-width plus sign', '\uff0b44 20 7946 0958'],
])('reads a phone number with %s', (_, text) => {
  expect(createPhoneSchema('GB').parse(text)).toBe('+442079460958')
})
