import { getGreetingName } from './greetingName'

it.each([
  ['Jane Doe', 'Jane'],
  ['Doe, Jane', 'Jane'],
  ['Doe, Dr. Jane M.', 'Jane'],
  ['Jane Doe, PhD', 'Jane'],
  ['Jane Doe, Purchasing', 'Jane'],
  ['van der Berg, Anna', 'Anna'],
  ['Jane Doe (Acme Ltd)', 'Jane'],
  ['Dr. Jane Doe', 'Jane'],
  ['Dr. Doe', 'Dr. Doe'],
  ['Mrs J. Doe', 'Mrs Doe'],
  ['JANE DOE', 'Jane'],
  ['anne-marie dupont', 'Anne-Marie'],
  ['DeShawn Price', 'DeShawn'],
  ['山田太郎', '山田太郎'],
  ['J. Doe', 'there'],
  ['The Corner Café', 'there'],
  ['Acme, Inc.', 'there'],
  ['jane@example.com', 'there'],
  ['+1 202 555 0143', 'there'],
  [' , ', 'there'],
])('greets %j as %j', (name, expected) => {
  expect(getGreetingName(name)).toBe(expected)
})
