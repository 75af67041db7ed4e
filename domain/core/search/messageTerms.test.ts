import { listMessageTerms, listQueryTerms } from './messageTerms'

function matchesMessage(searchText, messageText) {
  const messageTerms = listMessageTerms(messageText)
  return listQueryTerms(searchText).every((term) => messageTerms.includes(term))
}

it.each([
  ['birch road', 'We moved to 12 Birch Road.'],
  ['SN48213XK', 'Serial number: SN-48213-XK'],
  ['48213', 'Serial number: SN48213XK'],
  ['strasse', 'Berliner Straße 5'],
  ['thanks 20', 'Thanks🙏 for the €20'],
  ['返品', '注文1042の返品について'],
  ['1042', '注文1042の返品について'],
  ['品', '注文1042の返品について'],
  ['반품', '반품을 원합니다'],
  ['वापसी', 'मुझे वापसी चाहिए।'],
])('matches %s in %s', (searchText, messageText) => {
  expect(matchesMessage(searchText, messageText)).toBe(true)
})

it.each([
  ['birch lane', 'We moved to 12 Birch Road.'],
  ['4821', 'Serial number: SN48213XK'],
  ['返品', '商品を返して'],
])('does not match %s in %s', (searchText, messageText) => {
  expect(matchesMessage(searchText, messageText)).toBe(false)
})

it('leaves out the long tokens of a link and half of a surrogate pair', () => {
  expect(listMessageTerms(`shop.example/${'a1b2'.repeat(20)} \ud83d`)).toEqual(['shop', 'example'])
})
