import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore'

const disabledInstances = new WeakSet<Firestore>()

/** `enableNetwork` on an enabled instance opens a second Listen stream, and never closes the first. */
export async function setNetworkEnabled(firestore: Firestore, isEnabled: boolean): Promise<void> {
  if (!isEnabled) {
    disabledInstances.add(firestore)
    await disableNetwork(firestore)
  } else if (disabledInstances.has(firestore)) {
    disabledInstances.delete(firestore)
    await enableNetwork(firestore)
  }
}
