import type { ServerArea } from '../area'

export const aiArea: ServerArea = {}
