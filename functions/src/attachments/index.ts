import type { ServerArea } from '../area'

export const attachmentsArea: ServerArea = {}
