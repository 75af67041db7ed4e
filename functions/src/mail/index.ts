import type { ServerArea } from '../area'

export const mailArea: ServerArea = {}
