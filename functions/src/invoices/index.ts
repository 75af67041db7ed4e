import type { ServerArea } from '../area'

export const invoicesArea: ServerArea = {}
