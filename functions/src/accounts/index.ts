import type { ServerArea } from '../area'

export const accountsArea: ServerArea = {}
