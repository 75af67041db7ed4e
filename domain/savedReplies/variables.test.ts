import { fillVariables } from './variables'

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
