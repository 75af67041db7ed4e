import type { ServerArea } from '../area'

export const inboxArea: ServerArea = {}
