import { resolve } from 'node:path'

export const ROOT_DIRECTORY = resolve(__dirname, '../..')

/** Holds what the local backend keeps between runs, and its log. */
export const DATA_DIRECTORY = resolve(ROOT_DIRECTORY, '.dev-data')
