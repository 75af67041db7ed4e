import { defineGlobalQuery, defineQuery } from '@domain/core/query/defineQuery'
import { cartCollection } from './records'

export const cartsQuery = defineQuery(cartCollection, {
  where: { status: 'in', abandonedAt: 'between' },
  orderBy: ['abandonedAt', 'desc'],
  sum: 'countedValue',
  clockField: 'abandonedAt',
})

export const cartsAbandonedBeforeQuery = defineGlobalQuery(cartCollection, {
  where: { status: 'in', abandonedAt: '<=' },
  orderBy: ['abandonedAt', 'asc'],
})

export const orderCartsQuery = defineQuery(cartCollection, {
  where: { orderId: '==' },
  orderBy: ['abandonedAt', 'desc'],
})

export const cartsByAliasQuery = defineQuery(cartCollection, {
  where: { sourceAliases: 'array-contains' },
  orderBy: ['abandonedAt', 'desc'],
})
