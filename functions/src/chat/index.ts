import type { ServerArea } from '../area'

export const chatArea: ServerArea = {}
