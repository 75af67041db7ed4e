import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { Router } from 'express'
import { memoize } from '@domain/core/values/memoize'
import { createShopRouter } from './createShopRouter'
import { shopSchema } from './shopState'

/**
 * Serves a shop at each `/<name>`, which starts empty. With `directory`, shops survive a restart,
 * after which a reconciliation would otherwise delete every order.
 */
export function createWooCommerceStandIn(directory?: string): Router {
  const getShopRouter = memoize((name: string) =>
    directory ? createStoredShopRouter(directory, name) : createShopRouter(shopSchema.parse({})),
  )
  return Router().use('/:name', (request, response, next) =>
    getShopRouter(request.params.name)(request, response, next),
  )
}

function createStoredShopRouter(directory: string, name: string): Router {
  mkdirSync(directory, { recursive: true })
  const path = join(directory, `${encodeURIComponent(name)}.json`)
  const shop = shopSchema.parse(existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {})
  return Router()
    .use(({ method }, response, next) => {
      if (method !== 'GET') response.on('close', () => writeFileSync(path, JSON.stringify(shop)))
      next()
    })
    .use(createShopRouter(shop))
}
