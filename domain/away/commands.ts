import { z } from 'zod'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { previousValuesSchema, requireUnchangedFields } from '@domain/core/commands/expectations'
import { businessCollection, type AwaySettings } from '@domain/core/tenancy/business'
import { createTextSchema } from '@domain/core/values/text'
import { WEEKDAY_NAMES } from './openingHours'

const MAX_REPLY_LENGTH = 2000

const timeSchema = z.iso.time({ precision: -1, error: 'Choose a time' })

export const awayFieldsSchema = z.object({
  openingHours: z
    .array(z.object({ isOpen: z.boolean(), from: timeSchema, to: timeSchema }))
    .length(WEEKDAY_NAMES.length),
  isReplyEnabled: z.boolean(),
  replyText: createTextSchema(MAX_REPLY_LENGTH, 'Write the message that customers get'),
})

export const updateAwaySettings = defineCommand({
  type: 'updateAwaySettings',
  permission: 'manageBusiness',
  payloadSchema: z.object({ changes: awayFieldsSchema.partial(), previous: previousValuesSchema }),
  describe: ({ changes }) => ({ title: 'Edit opening hours', text: changes.replyText }),
  listTargets: (_, businessId) => [[businessCollection, businessId]],
  apply(edit, { records }) {
    const { away } = records.getBusiness()
    requireUnchangedFields(away, edit, () => ({
      openingHours: { label: 'Opening hours', text: formatOpeningHours(away) },
      isReplyEnabled: { label: 'Automatic reply', text: away.isReplyEnabled ? 'On' : 'Off' },
      replyText: { label: 'Message', text: away.replyText },
    }))
    records.update(businessCollection, records.businessId, { away: { ...away, ...edit.changes } })
  },
})

function formatOpeningHours({ openingHours }: AwaySettings): string {
  return openingHours
    .map(
      ({ isOpen, from, to }, index) =>
        `${WEEKDAY_NAMES[index]}: ${isOpen ? `${from} to ${to}` : 'closed'}`,
    )
    .join('\n')
}

export const awayCommands: Command[] = [updateAwaySettings]
