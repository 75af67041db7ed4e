import type { ServerArea } from '../area'

export const ticketsArea: ServerArea = {}
