const enableNetwork = jest.fn()
jest.doMock('firebase/firestore', () => ({ enableNetwork, disableNetwork: jest.fn() }))
const { setNetworkEnabled } = require('./setNetworkEnabled')

it.each([
  [[true], 0],
  [[false, true], 1],
  [[false, false, true, true], 1],
])('after the states %j, has enabled the network %i time(s)', async (states, expectedCount) => {
  const firestore = {}
  enableNetwork.mockClear()

  for (const isEnabled of states) await setNetworkEnabled(firestore, isEnabled)

  expect(enableNetwork).toHaveBeenCalledTimes(expectedCount)
})
