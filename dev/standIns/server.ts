import { once } from 'node:events'
import type { Server } from 'node:http'
import express from 'express'
import { BACKEND_PORTS } from '../addresses'
import { aiStandIn } from './ai'
import { pushStandIn } from './push'
import { smsStandIn } from './sms'
import { storefrontStandIn } from './storefront'
import { createWooCommerceStandIn } from './wooCommerce'

/** Serves the stand-ins for an AI server, an SMS gateway, storefronts and the push services. */
export async function startStandInServer(host: string, shopDirectory?: string): Promise<Server> {
  const server = express()
    .use(express.json({ limit: '1mb' }))
    .use('/ai', aiStandIn)
    .use('/push', pushStandIn)
    .use('/sms', smsStandIn)
    .use('/storefront', storefrontStandIn)
    .use('/woocommerce', createWooCommerceStandIn(shopDirectory))
    .listen(BACKEND_PORTS.standIns, host)
  await once(server, 'listening')
  return server
}
