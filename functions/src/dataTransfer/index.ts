import type { ServerArea } from '../area'

export const dataTransferArea: ServerArea = {}
