import { adjustStageTotals } from './stageTotals'

const LEAD = { stage: 'lead', value: 300 }
const WON = { stage: 'won', value: 300 }

it.each([
  ['a deal that moved out', [LEAD], [WON], { count: 39, sum: 9700 }],
  ['a deal that moved in', [WON], [LEAD], { count: 41, sum: 10_300 }],
  ['a changed value', [LEAD], [{ ...LEAD, value: 500 }], { count: 40, sum: 10_200 }],
  ['a new deal', [], [LEAD], { count: 41, sum: 10_300 }],
  ['a deleted deal', [LEAD], [], { count: 39, sum: 9700 }],
  ['a change in another stage', [WON], [], { count: 40, sum: 10_000 }],
])('adjusts the totals for %s', (_, before, after, expectedTotals) => {
  const aggregate = { count: 40, sum: 10_000 }
  expect(adjustStageTotals('lead', aggregate, { before, after })).toEqual(expectedTotals)
})
