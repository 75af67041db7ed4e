import type { ChildProcess } from 'node:child_process'
import { existsSync, openSync } from 'node:fs'
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join, relative } from 'node:path'
import firebaseConfig from '../../firebase.dev.json'
import { BACKEND_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../addresses'
import { startDevMailbox } from '../standIns/mailbox/startDevMailbox'
import { startStandInServer } from '../standIns/server'
import { waitUntil } from '../waitUntil'
import { buildFunctions } from './buildFunctions'
import { startGrpcProxy } from './grpcProxy/startGrpcProxy'
import { DATA_DIRECTORY, ROOT_DIRECTORY } from './paths'
import { isPortInUse, requireFreePorts, requireProgram } from './prerequisites'
import { getPackageBinary, startProcess } from './processes'
import { addCleanup, exitScript, isShuttingDown, SetupError } from './runScript'

const STARTUP_TIMEOUT_MS = 300_000

export const BACKEND_LOG_PATH = join(DATA_DIRECTORY, 'backend.log')
const LOG_HINT = `See ${relative(ROOT_DIRECTORY, BACKEND_LOG_PATH)}.`

interface BackendOptions {
  /** Keeps the data between runs. Otherwise the backend starts empty. */
  isPersistent?: boolean
  isWatching?: boolean
  /** This machine's address on the local network, to which the backend is then opened. */
  lanHost?: string
}

/** Starts the emulators, the mail catcher and the stand-ins. They stop when the script ends. */
export async function startBackend(options: BackendOptions = {}): Promise<void> {
  const { isPersistent = false, isWatching = false, lanHost } = options
  requireProgram(['java'], 'Install Java 17 or later, which the Firestore emulator needs.')
  const firebase = requireProgram(['firebase'], 'Run: npm install --global firebase-tools@14')
  await requireFreePorts(BACKEND_PORTS)

  await mkdir(DATA_DIRECTORY, { recursive: true })
  const dataDirectory = isPersistent ? DATA_DIRECTORY : await createTemporaryDirectory()
  const bindHost = lanHost ? '0.0.0.0' : LOOPBACK_HOST
  const filesDirectory = join(dataDirectory, 'files')
  await buildFunctions({ filesDirectory, publicHost: lanHost ?? LOOPBACK_HOST, isWatching })
  await startStandInServer(bindHost, join(dataDirectory, 'shops'))
  await startDevMailbox()
  await startGrpcProxy()

  await writeFile(BACKEND_LOG_PATH, '')
  startService('The mail catcher', getPackageBinary('maildev'), [
    ...['--ip', LOOPBACK_HOST, '--smtp', String(BACKEND_PORTS.smtp)],
    ...['--web-ip', LOOPBACK_HOST, '--web', String(BACKEND_PORTS.mailCatcher)],
    ...['--mail-directory', join(dataDirectory, 'mail')],
  ])
  startService('The Firebase emulators', firebase, [
    ...['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    ...['--config', await writeFirebaseConfig(bindHost)],
    ...(isPersistent ? listPersistenceArguments(join(dataDirectory, 'emulators')) : []),
  ])
  await waitUntil(isBackendReady, STARTUP_TIMEOUT_MS)
}

export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'tilldesk-'))
  addCleanup(() => rm(directory, { recursive: true, force: true }))
  return directory
}

function startService(name: string, command: string, args: string[]): ChildProcess {
  const logFile = openSync(BACKEND_LOG_PATH, 'a')
  const child = startProcess(command, args, {
    detached: true,
    stdio: ['ignore', logFile, logFile],
    env: { METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
  })
  return child.on('exit', () => {
    if (isShuttingDown()) return
    console.error(`${name} stopped unexpectedly. ${LOG_HINT}`)
    void exitScript(1)
  })
}

/** The emulators take their addresses from a config file only, which must be beside the rules. */
async function writeFirebaseConfig(host: string): Promise<string> {
  const emulators = {
    ...firebaseConfig.emulators,
    auth: { host, port: BACKEND_PORTS.auth },
    firestore: { host, port: BACKEND_PORTS.firestore },
    functions: { host, port: BACKEND_PORTS.functions },
  }
  const path = join(ROOT_DIRECTORY, 'firebase.local.json')
  await writeFile(path, JSON.stringify({ ...firebaseConfig, emulators }))
  return path
}

function listPersistenceArguments(directory: string): string[] {
  return [...(existsSync(directory) ? ['--import', directory] : []), '--export-on-exit', directory]
}

async function isBackendReady(): Promise<boolean> {
  const log = await readFile(BACKEND_LOG_PATH, 'utf8')
  if (log.includes('Failed to load function definition')) {
    throw new SetupError(`The functions failed to load. ${LOG_HINT}`)
  }
  return log.includes('All emulators ready') && isPortInUse(BACKEND_PORTS.mailCatcher)
}
