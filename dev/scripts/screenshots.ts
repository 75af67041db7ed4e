import { randomUUID } from 'node:crypto'
import { join } from 'node:path'
import { parseArgs } from 'node:util'
import { BACKEND_PORTS } from '../addresses'
import { isPortInUse } from '../backend/prerequisites'
import { addCleanup, runScript, SetupError } from '../backend/runScript'
import { startBackend } from '../backend/startBackend'
import { loadModules } from '../loadModules'
import { SAMPLE_PROFILES } from '../sampleData/sampleBusinesses'
import { addLoginSuffix, seedSampleData } from '../sampleData/seedSampleData'
import { captureScene, signIn, VIEWPORT } from '../screenshots/captureScene'
import { launchBrowser } from '../screenshots/launchBrowser'
import type { Scene } from '../screenshots/scene'
import { servePreview } from '../screenshots/servePreview'
import { TEST_LOGINS } from '../testLogins'

const USAGE = 'Usage: npm run screenshots -- <directory> [--only <pattern>] [--empty]'

runScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      only: { type: 'string', default: '' },
      empty: { type: 'boolean', default: false },
    },
  })
  const [outputDirectory] = positionals
  if (outputDirectory === undefined) throw new SetupError(USAGE)
  const scenes = loadModules<{ scenes: Scene[] }>(['dev/screenshots/scenes/*.ts'])
    .flatMap((sceneModule) => sceneModule.scenes)
    .filter((scene) => new RegExp(values.only).test(scene.name))
    .filter((scene) => !(values.empty && scene.needsRecords))

  const browser = await launchBrowser()
  addCleanup(() => browser.close())
  // A running backend is shared, so its own sample data is not modified.
  const isBackendRunning = await isPortInUse(BACKEND_PORTS.functions)
  const suffix = isBackendRunning ? `-${randomUUID().slice(0, 4)}` : ''
  if (!isBackendRunning) await startBackend()
  const [url] = await Promise.all([
    servePreview(),
    seedSampleData({ suffix, hasRecords: !values.empty }),
  ])

  const { name: businessName, timeZone } = SAMPLE_PROFILES[0].details
  let failureCount = 0
  for (const login of new Set(scenes.map((scene) => scene.login))) {
    const page = await browser.newPage({
      viewport: VIEWPORT,
      locale: 'en-US',
      timezoneId: timeZone,
    })
    page.on('pageerror', (error) => console.error(`Page error: ${error.message}`))
    page.on('dialog', (dialog) => void dialog.accept())
    await page.goto(url)
    if (login !== 'none') {
      const testLogin = addLoginSuffix(TEST_LOGINS[login ?? 'owner'], suffix)
      await signIn(page, testLogin, login === 'empty' ? undefined : businessName)
    }
    for (const scene of scenes.filter((candidate) => candidate.login === login)) {
      const pathPrefix = join(outputDirectory, scene.name)
      try {
        await captureScene(page, scene, pathPrefix)
        console.log(`${pathPrefix}.png`)
      } catch (error) {
        failureCount++
        console.error(`Scene ${scene.name} failed: ${String(error)}`)
      }
    }
    await page.close()
  }
  return failureCount === 0 ? 0 : 1
})
