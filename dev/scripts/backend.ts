import { parseArgs } from 'node:util'
import { runScript } from '../backend/runScript'
import { startScheduleTimer } from '../backend/schedules'
import { startBackend } from '../backend/startBackend'

runScript(async () => {
  const { values } = parseArgs({ options: { empty: { type: 'boolean' } } })
  await startBackend({ isPersistent: !values.empty, isWatching: true })
  startScheduleTimer()
  console.log('Backend ready')
  // Runs until a signal ends the script.
  return new Promise<number>(() => undefined)
})
