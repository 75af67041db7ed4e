import type { ServerArea } from '../area'

export const tasksArea: ServerArea = {}
