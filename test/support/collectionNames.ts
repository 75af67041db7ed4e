import { CLIENT_COLLECTIONS } from '@domain/registry/collections'
import { AREAS } from '@functions/areas'

export const SERVER_COLLECTIONS = AREAS.flatMap((area) => area.collections ?? [])

export const CLIENT_COLLECTION_NAMES = CLIENT_COLLECTIONS.map(({ name }) => name)
export const SERVER_COLLECTION_NAMES = SERVER_COLLECTIONS.map(({ name }) => name)
