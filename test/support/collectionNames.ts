import { readFileSync } from 'node:fs'
import { globSync } from 'fast-glob'
import { ROOT_DIRECTORY } from '../../dev/backend/paths'
import { CLIENT_COLLECTIONS } from '../../domain/collections'

export const CLIENT_COLLECTION_NAMES = CLIENT_COLLECTIONS.map(({ name }) => name)

/** Read from the source, because most server-only collections are private to their module. */
export const SERVER_COLLECTION_NAMES = globSync('functions/src/**/!(*.test).ts', {
  cwd: ROOT_DIRECTORY,
  absolute: true,
})
  .flatMap((path) => [
    ...readFileSync(path, 'utf8').matchAll(/defineCollection\(\{\s*name: '(\w+)'/g),
  ])
  .map(([, name]) => name)
