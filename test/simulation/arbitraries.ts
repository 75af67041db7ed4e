import fc from 'fast-check'

export function chooseWeighted(weights) {
  return fc.oneof(
    ...Object.entries(weights).map(([value, weight]) => ({
      arbitrary: fc.constant(value),
      weight,
    })),
  )
}

export const eventArbitrary = chooseWeighted({ none: 30, restart: 1, disconnect: 1 })

/** An iterator over the fault of each request. */
export function sampleFaults(seed, commandCount) {
  const faultArbitrary = chooseWeighted({ none: 8, dropRequest: 1, dropResponse: 1 })
  return fc.sample(fc.noBias(faultArbitrary), { seed, numRuns: 4 * commandCount }).values()
}
