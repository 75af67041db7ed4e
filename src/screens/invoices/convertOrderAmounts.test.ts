import { convertOrderAmounts } from './convertOrderAmounts'

const MUGS = { name: 'Mug', qty: 2, unitPrice: 1000 }

function convertOrder(overrides) {
  const amounts = { shipping: 0, shippingTax: 0, fees: 0, discount: 0, tax: 0 }
  return convertOrderAmounts({ lines: [MUGS], isTaxIncluded: false, ...amounts, ...overrides })
}

it('derives each line’s rate from its tax', () => {
  const lines = [
    { ...MUGS, tax: 380 },
    { name: 'Book', qty: 1, unitPrice: 999, tax: 70 },
  ]

  expect(convertOrder({ lines, shipping: 490, shippingTax: 93, tax: 543 })).toEqual({
    taxPercent: 19,
    lines: [
      MUGS,
      { name: 'Book', qty: 1, unitPrice: 999, taxPercent: 7 },
      { name: 'Shipping', qty: 1, unitPrice: 490 },
    ],
  })
})

it('derives one rate if the order states only its whole tax', () => {
  expect(convertOrder({ shipping: 500, tax: 188 })).toEqual({
    taxPercent: 7.5,
    lines: [MUGS, { name: 'Shipping', qty: 1, unitPrice: 500 }],
  })
})

it('leaves shipping untaxed if that gives the items a rounder rate', () => {
  expect(convertOrder({ shipping: 695, tax: 160 })).toEqual({
    taxPercent: 8,
    lines: [MUGS, { name: 'Shipping', qty: 1, unitPrice: 695, taxPercent: 0 }],
  })
})

it('takes included tax out of the prices', () => {
  const lines = [{ name: 'Mug', qty: 1, unitPrice: 999, tax: 160 }]

  expect(convertOrder({ lines, tax: 160, isTaxIncluded: true })).toEqual({
    taxPercent: 19,
    lines: [{ name: 'Mug', qty: 1, unitPrice: 839 }],
  })
})

it.each([
  ['the order’s discount', { discount: 200 }],
  ['a line’s discount', { discount: 200, lines: [{ ...MUGS, discount: 200 }] }],
  ['a negative fee', { fees: -200 }],
])('takes %s out of the prices', (_, overrides) => {
  expect(convertOrder(overrides).lines).toEqual([{ ...MUGS, unitPrice: 900 }])
})

it('moves a fractional quantity into the description', () => {
  const lines = [{ name: 'Linen', variation: 'Colour: Red', qty: 1.5, unitPrice: 1000 }]

  expect(convertOrder({ lines }).lines).toEqual([
    { name: '1.5 × Linen (Colour: Red)', qty: 1, unitPrice: 1500 },
  ])
})
