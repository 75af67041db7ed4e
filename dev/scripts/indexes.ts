import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { ROOT_DIRECTORY } from '../backend/paths'
import { listRequiredIndexes } from '../indexes/listRequiredIndexes'

// `fieldOverrides` in the file is maintained by hand, and stays as it is.
const path = join(ROOT_DIRECTORY, 'firestore.indexes.json')
const indexes = listRequiredIndexes()
const config = { ...JSON.parse(readFileSync(path, 'utf8')), indexes }
writeFileSync(path, `${JSON.stringify(config, null, 2)}\n`)
console.log(`Wrote ${indexes.length} indexes to firestore.indexes.json`)
