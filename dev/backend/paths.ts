import { resolve } from 'node:path'

export const ROOT_DIRECTORY = resolve(__dirname, '../..')

/** Contains the local backend's persistent data and its log. */
export const DATA_DIRECTORY = resolve(ROOT_DIRECTORY, '.dev-data')
