import type { ServerArea } from '../area'

export const pushArea: ServerArea = {}
