import { globSync } from 'fast-glob'
import { ROOT_DIRECTORY } from './backend/paths'

/** Loads the modules that match `patterns`, relative to the repository root, in path order. */
export function loadModules<Module>(patterns: string[]): Module[] {
  const paths = globSync(patterns, { cwd: ROOT_DIRECTORY, absolute: true }).sort()
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest has no dynamic import.
  return paths.map((path) => require(path))
}
