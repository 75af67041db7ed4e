import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { ROOT_DIRECTORY } from './paths'
import { addCleanup } from './runScript'

const STOP_TIMEOUT_MS = 60_000

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

export function getPackageBinary(name: string): string {
  return join(ROOT_DIRECTORY, 'node_modules', '.bin', name)
}

/**
 * Starts a child process that is stopped when the script ends. With `detached`, it gets its own
 * process group: Ctrl-C then reaches it only once, and its own children are ended with it.
 */
export function startProcess(
  command: string,
  args: string[],
  options: Omit<SpawnOptions, 'env'> & { env?: Record<string, string> },
): ChildProcess {
  const env = { ...process.env, ...options.env }
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, ...options, env })
  const exited = once(child, 'exit')
  addCleanup(async () => {
    child.kill('SIGINT')
    await Promise.race([exited, sleep(STOP_TIMEOUT_MS)])
    if (options.detached && child.pid) killProcessGroup(child.pid)
  })
  return child
}

function killProcessGroup(groupId: number): void {
  try {
    process.kill(-groupId, 'SIGKILL')
  } catch {
    // No process of the group is left.
  }
}

/** Runs a package's command on this terminal, and resolves with its exit code. */
export async function runPackageBinary(
  name: string,
  args: string[],
  env: Record<string, string> = {},
): Promise<number> {
  const child = startProcess(getPackageBinary(name), args, { stdio: 'inherit', env })
  const [exitCode] = await once(child, 'exit')
  return exitCode ?? 1
}
