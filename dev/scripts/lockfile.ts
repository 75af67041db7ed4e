import { execFileSync } from 'node:child_process'
import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { ROOT_DIRECTORY } from '../backend/paths'

// A deploy uploads `functions/` alone, and npm keeps no lockfile inside a workspace. So npm prunes
// a copy of the root lockfile to the functions' dependencies, outside the workspace.
const directory = mkdtempSync(join(tmpdir(), 'tilldesk-lockfile-'))
const lockfilePath = join(directory, 'package-lock.json')
try {
  const lockfile = JSON.parse(readFileSync(join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8'))
  delete lockfile.packages.functions
  delete lockfile.packages['node_modules/tilldesk-functions']
  writeFileSync(lockfilePath, `${JSON.stringify(lockfile, null, 2)}\n`)
  copyFileSync(join(ROOT_DIRECTORY, 'functions/package.json'), join(directory, 'package.json'))
  copyFileSync(join(ROOT_DIRECTORY, '.npmrc'), join(directory, '.npmrc'))
  execFileSync('npm', ['install', '--package-lock-only', '--no-audit', '--loglevel=error'], {
    cwd: directory,
  })
  copyFileSync(lockfilePath, join(ROOT_DIRECTORY, 'functions/package-lock.json'))
  console.log('Wrote functions/package-lock.json')
} finally {
  rmSync(directory, { recursive: true })
}
