import { connect } from 'node:net'
import which from 'which'
import { LOOPBACK_HOST } from '../addresses'
import { SetupError } from './runScript'

/** Returns the path of the first of `names` that is on PATH. */
export function requireProgram(names: string[], installHint: string): string {
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!path) throw new SetupError(`${names[0]} is not on PATH. ${installHint}`)
  return path
}

export function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, LOOPBACK_HOST, () => {
      socket.destroy()
      resolve(true)
    })
    socket.on('error', () => resolve(false))
  })
}

export async function requireFreePorts(portsByService: Record<string, number>): Promise<void> {
  for (const [service, port] of Object.entries(portsByService)) {
    if (await isPortInUse(port)) {
      throw new SetupError(
        `Port ${port} (${service}) is in use. Stop the process that listens on it.`,
      )
    }
  }
}
