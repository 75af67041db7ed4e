import { chromium, type Browser } from 'playwright-core'
import { requireProgram } from '../backend/prerequisites'

export function launchBrowser(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    requireProgram(
      ['chromium', 'chromium-browser', 'google-chrome'],
      'Install it, or set CHROMIUM_PATH.',
    )
  return chromium.launch({ executablePath, handleSIGINT: false })
}
