import type { ServerArea } from '../area'

export const cartsArea: ServerArea = {}
