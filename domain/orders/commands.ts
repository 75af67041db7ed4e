import { z } from 'zod'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { idSchema } from '@domain/core/values/ids'
import { createLineSchema } from '@domain/core/values/text'
import { fulfilmentSchema, orderCollection } from './records'

const MAX_TRACKING_NUMBER_LENGTH = 100

export const trackingNumberSchema = createLineSchema(MAX_TRACKING_NUMBER_LENGTH)

export const setOrderFulfilment = defineCommand({
  type: 'setOrderFulfilment',
  permission: 'editRecords',
  payloadSchema: z.object({
    orderId: idSchema,
    fulfilment: fulfilmentSchema,
    /** Undefined keeps the stored number, and an empty string removes it. */
    trackingNumber: trackingNumberSchema.optional(),
  }),
  describe: ({ fulfilment, trackingNumber }) => ({
    title: `Mark order as ${fulfilment}`,
    text: trackingNumber || undefined,
  }),
  listTargets: ({ orderId }) => [[orderCollection, orderId]],
  apply({ orderId, fulfilment, trackingNumber }, { records }) {
    records.update(orderCollection, orderId, {
      fulfilment,
      trackingNumber: trackingNumber === '' ? null : trackingNumber,
    })
  },
})

export const orderCommands: Command[] = [setOrderFulfilment]
