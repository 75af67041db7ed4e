import type { ServerArea } from '../area'

export const smsArea: ServerArea = {}
