import type { Conversation } from '@domain/chat/records'
import { DAY_MS } from '@domain/core/values/time'
import type { GatewayDevice, SmsSender } from './gateway'

/** The gateway still lists a phone that was replaced, or whose app was installed again. */
const MAX_ABSENCE_MS = 3 * DAY_MS

/**
 * The phone and SIM card to which the customer wrote, or else the account's oldest phone. Without a
 * `deviceId`, the gateway would choose one at random. `devices` is empty if it could not be read.
 */
export function selectSender(
  devices: GatewayDevice[],
  { gatewayDeviceId, simNumber }: Pick<Conversation, 'gatewayDeviceId' | 'simNumber'>,
): SmsSender {
  const isAvailable =
    devices.length === 0 || listActiveDevices(devices).some(({ id }) => id === gatewayDeviceId)
  if (gatewayDeviceId !== null && isAvailable) {
    return { deviceId: gatewayDeviceId, simNumber: simNumber ?? undefined }
  }
  return devices.length > 1 ? { deviceId: listActiveDevices(devices)[0]?.id } : {}
}

/** Oldest first. */
export function listActiveDevices(devices: GatewayDevice[]): GatewayDevice[] {
  const lastSeenAt = Math.max(...devices.map(({ lastSeen }) => lastSeen))
  return devices
    .filter(({ lastSeen }) => lastSeenAt - lastSeen < MAX_ABSENCE_MS)
    .sort(
      (first, second) => first.createdAt - second.createdAt || first.id.localeCompare(second.id),
    )
}
