import type { ServerArea } from '../area'

export const ordersArea: ServerArea = {}
