import { randomUUID } from 'node:crypto'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { insertStoredRecords, readStoredRecord } from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { dealCollection } from '@domain/deals/records'
import { createTestBusiness } from '../support/builders'
import { createTestDeal } from '../support/deals'
import { openSection, pressControl } from '../support/interactions'
import { launchIntoBusiness } from '../support/TestPhone'

// Jest has no layout, so the library's `measure` returns null.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ pageX: 0, pageY: 0, width: 280 }),
}))

/** The centres of the first two columns in the test window, which is 750 px wide. */
const LEAD_X = 176
const QUALIFIED_X = 504

let business
let dealId
let fetchSpy

async function openPipeline() {
  const phone = await launchIntoBusiness(business.owner)
  await openSection('Sales', 'Pipeline')
  await screen.findByLabelText('Hotel order')
  return phone
}

function dragToQualified(finalState = State.END) {
  const dropEvent = { absoluteX: QUALIFIED_X, translationX: QUALIFIED_X - LEAD_X }
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`drag/${dealId}`), [
      { state: State.BEGAN, absoluteX: LEAD_X },
      { state: State.ACTIVE, absoluteX: LEAD_X },
      { state: State.ACTIVE, ...dropEvent },
      { state: finalState, ...dropEvent },
    ]),
  )
}

function findCardInStage(stageLabel) {
  const value = { text: new RegExp(`^${stageLabel},`) }
  return screen.findByRole('button', { name: 'Hotel order', value })
}

async function readStoredStage() {
  return (await readStoredRecord(dealCollection, dealId)).stage
}

/** Blocks each command until the returned callback runs, then sends it with an invalid `stage`. */
function interceptCommands() {
  const realFetch = globalThis.fetch
  let releaseCommands
  const released = new Promise((resolve) => (releaseCommands = resolve))
  fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    if (!String(url).endsWith('/runCommand')) return realFetch(url, options)
    await released
    return realFetch(url, { ...options, body: options.body.replace('qualified', 'archived') })
  })
  return releaseCommands
}

afterEach(() => fetchSpy?.mockRestore())

beforeEach(async () => {
  business = await createTestBusiness()
  dealId = await createTestDeal(business)
})

it('moves a deal by drag', async () => {
  await openPipeline()

  await dragToQualified()

  expect(await screen.findByLabelText('Qualified, 1 deal, $250.00')).toBeOnTheScreen()
  await waitFor(async () => expect(await readStoredStage()).toBe('qualified'))
})

it('does not move a deal if the system cancels the drag', async () => {
  await openPipeline()

  await dragToQualified(State.CANCELLED)

  expect(screen.getByLabelText('Hotel order')).toHaveAccessibilityValue({ text: 'Lead, $250.00' })
})

it('reverts the card’s stage if the server refuses the move', async () => {
  await openPipeline()
  const releaseCommands = interceptCommands()
  await dragToQualified()
  await findCardInStage('Qualified')

  releaseCommands()

  expect(await findCardInStage('Lead')).toBeOnTheScreen()
  expect(await screen.findByText('1 change not saved')).toBeOnTheScreen()
})

it('moves a deal through the accessibility action', async () => {
  await openPipeline()

  const event = { nativeEvent: { actionName: 'moveTo' } }
  await act(async () =>
    fireEvent(screen.getByLabelText('Hotel order'), 'accessibilityAction', event),
  )
  await pressControl('Won')

  await waitFor(async () => expect(await readStoredStage()).toBe('won'))
})

async function insertOldDeals(dealCount) {
  const fields = { businessId: business.id, title: 'Old', value: 100, stage: 'lead', updatedAt: 1 }
  const deals = Array.from({ length: dealCount }, () => ({ id: randomUUID(), ...fields }))
  await insertStoredRecords(dealCollection, deals)
}

it('counts deals that are not loaded', async () => {
  await insertOldDeals(40)

  await openPipeline()

  expect(await screen.findByLabelText('Lead, 41 deals, $290.00')).toBeOnTheScreen()
})

it('counts an offline move once, before and after the outbox sends it', async () => {
  await insertOldDeals(40)
  const phone = await openPipeline()
  await screen.findByLabelText('Lead, 41 deals, $290.00')

  await phone.goOffline()
  await pressControl('Move Hotel order')
  await pressControl('Won')
  await screen.findByLabelText('Lead, 40 deals, $40.00')
  await phone.goOnline()
  await waitUntil(async () => !(await phone.storage.getAllKeys()).join().includes('/outbox/'))

  expect(screen.getByLabelText('Lead, 40 deals, $40.00')).toBeOnTheScreen()
})
