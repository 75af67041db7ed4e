import type { ServerArea } from '../area'
import { orderHandler } from './tilldesk/orderHandler'

export const storefrontsArea: ServerArea = { storefrontEventHandlers: [orderHandler] }
