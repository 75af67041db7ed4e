import type { ServerArea } from '../area'

export const membersArea: ServerArea = {}
