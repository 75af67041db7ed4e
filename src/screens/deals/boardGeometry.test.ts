import { calculateBoardGeometry, findStageAt, getEdgeScrollVelocity } from './boardGeometry'

const GEOMETRY = calculateBoardGeometry(400)

it.each([
  [0, 'lead'],
  [339, 'lead'],
  [340, 'qualified'],
  [1100, 'won'],
  [5000, 'lost'],
])('finds the column at x = %d', (contentX, expectedStage) => {
  expect(findStageAt(GEOMETRY, contentX)).toBe(expectedStage)
})

it.each([
  ['in the middle', 200, 100, 0],
  ['half way into the right edge', 372, 100, 0.4],
  ['at the left edge', 0, -100, -0.8],
  ['at an edge before the card has moved', 20, 2, 0],
])('gives the scroll velocity %s', (_, pointerX, translationX, expectedVelocity) => {
  expect(getEdgeScrollVelocity(GEOMETRY, pointerX, translationX)).toBeCloseTo(expectedVelocity)
})
