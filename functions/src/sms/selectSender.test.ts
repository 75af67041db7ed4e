import { DAY_MS } from '@domain/core/values/time'
import { selectSender } from './selectSender'

const REPLACED = { id: 'replaced', createdAt: 1, lastSeen: 0 }
const SHOP = { id: 'shop', createdAt: 2, lastSeen: 10 * DAY_MS }
const OFFICE = { id: 'office', createdAt: 3, lastSeen: 11 * DAY_MS }
const NEW_THREAD = { gatewayDeviceId: null, simNumber: null }

it('replies from the phone and SIM card that the customer wrote to', () => {
  expect(selectSender([SHOP, OFFICE], { gatewayDeviceId: 'office', simNumber: 2 })).toEqual({
    deviceId: 'office',
    simNumber: 2,
  })
})

it('starts a thread from the oldest phone that is in use', () => {
  expect(selectSender([OFFICE, REPLACED, SHOP], NEW_THREAD)).toEqual({ deviceId: 'shop' })
})

it.each(['replaced', 'deleted'])('does not reply from a phone that was %s', (gatewayDeviceId) => {
  expect(selectSender([REPLACED, OFFICE], { gatewayDeviceId, simNumber: 2 })).toEqual({
    deviceId: 'office',
  })
})
