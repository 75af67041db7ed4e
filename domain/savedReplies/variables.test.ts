import { fillVariables, findVariableError } from './variables'

it.each([
  ['{{customer}}, {{agent}}, {{business}}', 'Ana Silva', 'Ana, Olive, Test Shop'],
  ['Hi {{ Customer }}', 'Ana Silva', 'Hi Ana'],
  ['Hi {{customer}}', 'ana@example.com', 'Hi there'],
  ['Hi {{customer}}', '', 'Hi there'],
  ['Hi {{customer}}', '{{agent}}$&', 'Hi {{agent}}$&'],
  ['{{constructor}}', 'Ana', '{{constructor}}'],
])('fills %j for the customer %j', (body, customerName, expected) => {
  expect(fillVariables(body, { customerName, agentName: 'Olive', businessName: 'Test Shop' })).toBe(
    expected,
  )
})

it('fills the order variables that have a value', () => {
  const names = { customerName: 'Ana', agentName: 'Olive', businessName: 'Test Shop' }
  const order = { reference: '#1001', trackingNumber: '1Z99', trackingUrl: null }

  expect(
    fillVariables('{{order}} {{tracking_number}} {{tracking_link}}', { ...names, order }),
  ).toBe('#1001 1Z99 {{tracking_link}}')
})

it.each([
  ['Hi Ana, {{unknown}}', undefined],
  ['See {{ Tracking_Link }}', '{{tracking_link}} has no value. Replace or remove it.'],
  [
    '{{tracking_link}} {{order}}',
    '{{order}}, {{tracking_link}} have no value. Replace or remove them.',
  ],
])('finds the error of %j', (text, expected) => {
  expect(findVariableError(text)).toBe(expected)
})
