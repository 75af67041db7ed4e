import { networkInterfaces } from 'node:os'
import { parseArgs } from 'node:util'
import { LOOPBACK_HOST, MAIL_CATCHER_ORIGIN, METRO_PORT } from '../addresses'
import { requireFreePorts } from '../backend/prerequisites'
import { EXPO_ENVIRONMENT, runPackageBinary } from '../backend/processes'
import { runScript, SetupError } from '../backend/runScript'
import { startScheduleTimer } from '../backend/schedules'
import { startBackend } from '../backend/startBackend'
import { hasSampleData, seedSampleData } from '../sampleData/seedSampleData'
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins'

function findLanHost(): string {
  const entry = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)
  if (!entry) throw new SetupError('--lan needs a network connection with an IPv4 address.')
  return entry.address
}

function printInstructions(lanHost: string | undefined): void {
  const phoneHint = lanHost
    ? `open exp://${lanHost}:${METRO_PORT} in Expo Go (for an iPhone, run "npx expo login" first)`
    : 'run "npm run dev -- --lan" and scan the QR code with Expo Go'
  console.log(`
Tilldesk is ready. Ctrl-C stops it and keeps its data.

  Phone            ${phoneHint}
  Browser preview  http://localhost:${METRO_PORT}
  Sent mail        ${MAIL_CATCHER_ORIGIN}

Test logins (password ${TEST_PASSWORD})

  ${TEST_LOGINS.owner.email}  owns two sample businesses
  ${TEST_LOGINS.agent.email}  is an agent in both
  ${TEST_LOGINS.empty.email}  has no business yet
`)
}

runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } })
  const lanHost = values.lan ? findLanHost() : undefined
  await requireFreePorts({ Metro: METRO_PORT })

  console.log('Starting the local backend…')
  await startBackend({ isPersistent: true, isWatching: true, lanHost })
  if (!(await hasSampleData())) {
    console.log('Creating the sample businesses…')
    await seedSampleData()
  }
  startScheduleTimer()
  printInstructions(lanHost)

  return runPackageBinary(
    'expo',
    ['start', 'dev', '--port', String(METRO_PORT), lanHost ? '--lan' : '--localhost'],
    {
      ...EXPO_ENVIRONMENT,
      // Offline, the Expo CLI omits the signed-in user, whom Expo Go on an iPhone requires.
      ...(lanHost && { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '0' }),
      ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
      EXPO_PUBLIC_DEV_HOST: lanHost ?? LOOPBACK_HOST,
    },
  )
})
