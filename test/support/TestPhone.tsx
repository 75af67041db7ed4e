import { randomUUID } from 'node:crypto'
import { act, screen } from '@testing-library/react-native'
import { deleteApp } from 'firebase/app'
import { signInWithEmailAndPassword } from 'firebase/auth'
import { createEmulatorClient } from '@dev/createEmulatorClient'
import { FakeDeviceCalendar } from '@dev/FakeDeviceCalendar'
import { FakePushGateway } from '@dev/FakePushGateway'
import { TEST_PASSWORD } from '@dev/testLogins'
import { App } from '../../App'
import { createAuthPersistence } from './authPersistence'
import { MemoryStorage } from './MemoryStorage'
import { renderLive } from './renderLive'
import { TestNetwork } from './TestNetwork'

const phones = new Set()

/** Runs the real `App` on the emulators. Its storage and network outlive a restart. */
export class TestPhone {
  storage = new MemoryStorage()
  network = new TestNetwork()
  pushGateway = new FakePushGateway(randomUUID())
  deviceCalendar = new FakeDeviceCalendar()
  #appName = randomUUID()
  #firebase
  #view

  static async create() {
    const phone = new TestPhone()
    await phone.network.start()
    phones.add(phone)
    return phone
  }

  /** Starts the app, after signing `user` in if one is given. */
  async launch(user) {
    this.#firebase = createEmulatorClient({
      appName: this.#appName,
      ports: this.network.ports,
      persistence: createAuthPersistence(this.storage),
    })
    if (user) await signInWithEmailAndPassword(this.#firebase.auth, user.email, TEST_PASSWORD)
    const dependencies = {
      firebase: this.#firebase,
      storage: this.storage,
      network: this.network,
      pushGateway: this.pushGateway,
      deviceCalendar: this.deviceCalendar,
    }
    this.#view = renderLive(<App dependencies={dependencies} />)
  }

  async quit() {
    if (!this.#firebase) return
    await act(async () => this.#view?.unmount())
    await deleteApp(this.#firebase.auth.app)
    this.#firebase = undefined
  }

  async restart() {
    await this.quit()
    await this.launch()
  }

  /** Signs out underneath the app, as Firebase Auth does when a refresh token is revoked. */
  expireSession() {
    return this.#firebase.auth.signOut()
  }

  goOffline() {
    return act(async () => this.network.setConnected(false))
  }

  goOnline() {
    return act(async () => this.network.setConnected(true))
  }
}

/** Starts the app on a new phone: signed in as `user`, or on the sign-in screen. */
export async function launchApp(user) {
  const phone = await TestPhone.create()
  await phone.launch(user)
  return phone
}

/** Starts the app as a user of exactly one business, and waits until its tabs show. */
export async function launchIntoBusiness(user) {
  const phone = await launchApp(user)
  await screen.findByLabelText('Home tab')
  return phone
}

export async function disposePhones() {
  for (const phone of phones) {
    await phone.quit()
    phone.network.stop()
  }
  phones.clear()
}
