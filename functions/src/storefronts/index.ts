import type { ServerArea } from '../area'

export const storefrontsArea: ServerArea = {}
