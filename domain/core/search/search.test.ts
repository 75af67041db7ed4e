import { memberCollection } from '@domain/members/records'
import { findSimilarRecords } from '@/screens/members/findSimilarRecords'
import { filterBySearch } from './filterBySearch'
import { parseSearchInput } from './searchInput'
import { createSearchTerms, splitSearchWords } from './searchText'

function buildMember(fields) {
  return {
    name: 'Maria',
    email: 'm@shop.test',
    phone: null,
    tags: [],
    otherEmails: [],
    createdAt: 0,
    ...fields,
  }
}

function searchCache(members, text, country = 'US') {
  const { words, phoneDigits } = parseSearchInput(text, country)
  return filterBySearch(memberCollection, members, words, phoneDigits).map(({ name }) => name)
}

function searchIndex(members, ...terms) {
  return members
    .filter((member) =>
      createSearchTerms(memberCollection, member).some((term) => terms.includes(term)),
    )
    .map(({ name }) => name)
}

describe('splitSearchWords', () => {
  it.each([
    ['Chloé Lefèvre', ['chloe', 'lefevre']],
    ['Søren Łukasz Weiß', ['soren', 'lukasz', 'weiss']],
    ['Đặng Þór Æsa', ['dang', 'thor', 'aesa']],
    ['İpek Yıldız', ['ipek', 'yildiz']],
    ['ΝΊΚΟΣ Νίκος', ['νικοσ', 'νικοσ']],
    ["O'Brien O’Brien", ['obrien', 'obrien']],
    ['#1042', ['1042']],
    ['John.Smith@Gmail.com', ['john', 'smith', 'gmail', 'com']],
  ])('folds %s', (text, expectedWords) => {
    expect(splitSearchWords(text)).toEqual(expectedWords)
  })
})

describe('cached search', () => {
  it('matches words in any order and field', () => {
    const members = [buildMember({ name: 'Jonas Müller', tags: ['VIP'] }), buildMember({})]

    expect(searchCache(members, 'vip ulle')).toEqual(['Jonas Müller'])
  })

  it('ranks a whole word over a prefix over a substring', () => {
    const members = ['Ann', 'Annabel', 'Joanna'].map((name, createdAt) =>
      buildMember({ name, createdAt }),
    )

    expect(searchCache(members, 'ann')).toEqual(['Ann', 'Annabel', 'Joanna'])
  })

  it('reads digits with a hyphen as words too', () => {
    expect(searchCache([buildMember({ name: 'WC-2027-15' })], '2027-15')).toEqual(['WC-2027-15'])
  })
})

describe('phrase term', () => {
  const members = [
    buildMember({ name: 'John Smith', email: 'john.smith@gmail.com' }),
    buildMember({ name: 'John Brown', email: 'john.brown@gmail.com' }),
    buildMember({ name: 'Mary Ann Smith', email: 'smith@example.com' }),
    buildMember({ name: 'First', email: 'customer-7351@example.com' }),
    buildMember({ name: 'Second', email: 'customer-73512@example.com' }),
  ]

  it.each([
    ['John Smith', 'John Smith'],
    ['john sm', 'John Smith'],
    ['Smith, John', 'John Smith'],
    ['john.smith@gmail.com', 'John Smith'],
    ['john.smith@gm', 'John Smith'],
    ['smith@gmail.com', 'John Smith'],
    ['Mary Smith', 'Mary Ann Smith'],
    ['customer-73512@example.com', 'Second'],
    ['#7351', 'First'],
  ])('selects one member for %s', (text, expectedName) => {
    expect(searchIndex(members, parseSearchInput(text, 'US').phraseTerm)).toEqual([expectedName])
  })

  it('selects an address that is longer than a term', () => {
    const email = 'purchasing.department@grand-northumberland-harbour.example.com'
    const { phraseTerm } = parseSearchInput(email, 'US')

    expect(searchIndex([buildMember({ email })], phraseTerm)).toEqual(['Maria'])
  })
})

describe('word term', () => {
  it.each([
    ['jo@example.com', 'jo'],
    ['@example.com', 'example'],
    ['customer 73512', '73512'],
    ['vip whitaker', 'whitaker'],
    ['# ', undefined],
  ])('is the most selective word of %s', (text, expectedTerm) => {
    expect(parseSearchInput(text, 'US').wordTerm).toBe(expectedTerm)
  })
})

describe.each([
  ['+4915123456789', 'DE', '0151 23456789'],
  ['+4915123456789', 'DE', '0151/234'],
  ['+4915123456789', 'DE', '0151'],
  ['+4915123456789', 'US', '0049 151'],
  ['+4915123456789', 'DE', '0049 151 2345 6789'],
  ['+4915123456789', 'DE', '+49 (0)151 234-567-89'],
  ['+4915123456789', 'US', '0151 23456789'],
  ['+4915123456789', 'US', '0049 (0)151 23456789'],
  ['+4915123456789', 'US', '011 49 151 23456789'],
  ['+4915123456789', null, '015123456789'],
  ['+12025550143', 'US', '(202) 555-0143'],
  ['+12025550143', 'US', '2025550143'],
  ['+12025550143', 'US', '1.202.555.0143'],
  ['+12025550143', 'US', '+1 202 55'],
  ['+12025550143', 'US', '555-0143'],
  ['+12025550143', 'US', '\u202a+1 (202) 555\u20110143\u202c'],
  ['+12025550143', 'DE', '202 555 0143'],
  ['+390236618300', 'IT', '02 3661 8300'],
  ['+79123456789', 'RU', '8 (912) 345-67-89'],
])('the phone number %s, searched in %s as %s', (phone, country, text) => {
  const members = [buildMember({ phone }), buildMember({ name: 'Other', phone: '+442079460958' })]

  it('matches in the cache', () => {
    expect(searchCache(members, text, country)).toEqual(['Maria'])
  })

  it('matches in the index', () => {
    const { phraseTerm, wordTerm } = parseSearchInput(text, country)

    expect(searchIndex(members, phraseTerm, wordTerm)).toEqual(['Maria'])
  })
})

describe('findSimilarRecords', () => {
  const members = [
    buildMember({ name: 'John Smith', phone: '+12025550143' }),
    buildMember({ name: 'Jonas Müller', tags: ['Wholesale'] }),
    buildMember({ name: 'Дина Левина' }),
  ]

  it.each([
    ['smtih', ['John Smith']],
    ['smith jonh', ['John Smith']],
    ['mueller', ['Jonas Müller']],
    ['wholsale', ['Jonas Müller']],
    ['левена', ['Дина Левина']],
    ['zebra', []],
    ['2025550144', []],
  ])('answers %s with %j', (text, expectedNames) => {
    const matches = findSimilarRecords(memberCollection, members, splitSearchWords(text))

    expect(matches.map(({ name }) => name)).toEqual(expectedNames)
  })
})
