import { importRowSchema } from './importRows'
import { planRowImport } from './planRowImport'

const MEMBER = {
  name: 'Ann Lee',
  email: 'ann@example.com',
  phone: '+12025550143',
  tags: ['VIP'],
  notes: 'Pays late',
}

function planRow(cells, member = MEMBER, country = 'US', shouldOverwrite = true) {
  const row = importRowSchema.parse({ lineNumber: 2, email: MEMBER.email, ...cells })
  return planRowImport(row, member, country, { shouldOverwrite })
}

it.each([
  ['empty cells', {}],
  ['the address as name', { name: 'ann@example.com' }],
  ['another spelling of the phone number', { phone: '(202) 555-0143' }],
  ['a tag in other letter case', { tags: 'vip' }],
])('leaves a member unchanged by %s', (_, cells) => {
  expect(planRow(cells)).toEqual({ result: expect.objectContaining({ outcome: 'unchanged' }) })
})

it('keeps every filled field unless asked to overwrite', () => {
  const cells = { name: 'Anne', phone: '415 555 0178', tags: 'Old', notes: 'Old', company: 'Old' }

  expect(planRow(cells, { ...MEMBER, company: 'Lee Ltd' }, 'US', false).result.outcome).toBe(
    'unchanged',
  )
})

it('fills empty fields without being asked to overwrite', () => {
  const member = { ...MEMBER, name: MEMBER.email, phone: null, tags: [], notes: '', taxId: '' }
  const cells = {
    name: 'Ann Lee',
    phone: '202 555 0143',
    tags: 'VIP',
    notes: 'Pays late',
    taxId: 'X1',
  }

  expect(planRow(cells, member, 'US', false).profile).toEqual({ ...MEMBER, taxId: 'X1' })
})

it('keeps the main address of a member whom the row names by another one', () => {
  expect(planRow({ email: 'lee@example.com', tags: 'Press' }).profile.email).toBe('ann@example.com')
})

it('adds to the tags and notes', () => {
  expect(planRow({ tags: 'Press', notes: 'Likes blue' })).toMatchObject({
    result: { outcome: 'updated', reason: 'New tags, notes' },
    profile: { tags: ['VIP', 'Press'], notes: 'Pays late\n\nLikes blue' },
  })
})

it('takes notes that extend the stored ones as they are', () => {
  expect(planRow({ notes: 'Pays late, but always' }).profile.notes).toBe('Pays late, but always')
})

it('changes nothing when a row is imported again', () => {
  const cells = { name: 'Ann  Park', phone: '415 555 0178', tags: 'a, b', notes: 'Likes blue' }

  expect(planRow(cells, planRow(cells).profile).result.outcome).toBe('unchanged')
})

it.each([
  ['4.91511E+12', ''],
  ['15123456789.0', ''],
  ['ask Bob', ''],
  ['020 7946 0958', 'Atlantis'],
])('warns of the phone number %s instead of guessing', (phone, country) => {
  expect(planRow({ phone, country }, MEMBER, 'DE').result).toMatchObject({
    outcome: 'unchanged',
    warnings: [`The phone number “${phone}” is left out. Write it like +1 202 555 0143.`],
  })
})

it('skips a row that exceeds the limit of a field', () => {
  expect(planRow({ name: 'x'.repeat(201) }).result).toMatchObject({
    outcome: 'skipped',
    reason: 'Use at most 200 characters (name)',
  })
})
