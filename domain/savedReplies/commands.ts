import { z } from 'zod'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { previousValuesSchema, requireUnchangedFields } from '@domain/core/commands/expectations'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import {
  createLineSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '@domain/core/values/text'
import { REPLY_CHANNEL_LABELS, replyChannelSchema, savedReplyCollection } from './records'

export const savedReplyFieldsSchema = z.object({
  title: createLineSchema(MAX_NAME_LENGTH, 'Enter a title'),
  body: createTextSchema(MAX_NOTES_LENGTH, 'Write the reply'),
  channels: z.array(replyChannelSchema).min(1, 'Choose at least one channel').max(3),
})

export const createSavedReply = defineCommand({
  type: 'createSavedReply',
  permission: 'editRecords',
  payloadSchema: savedReplyFieldsSchema.extend({ savedReplyId: newIdSchema }),
  describe: ({ title, body }) => ({ title: `Add saved reply “${title}”`, text: body }),
  listTargets: ({ savedReplyId }) => [[savedReplyCollection, savedReplyId]],
  apply({ savedReplyId, ...fields }, { records }) {
    records.create(savedReplyCollection, savedReplyId, fields)
  },
})

export const updateSavedReply = defineCommand({
  type: 'updateSavedReply',
  permission: 'editRecords',
  payloadSchema: z.object({
    savedReplyId: idSchema,
    changes: savedReplyFieldsSchema.partial(),
    previous: previousValuesSchema,
  }),
  describe: ({ changes }) => ({ title: 'Edit saved reply', text: changes.body ?? changes.title }),
  listTargets: ({ savedReplyId }) => [[savedReplyCollection, savedReplyId]],
  apply({ savedReplyId, ...edit }, { records }) {
    const reply = records.get(savedReplyCollection, savedReplyId)
    requireUnchangedFields(reply, edit, () => ({
      title: { label: 'Title', text: reply.title },
      body: { label: 'Reply', text: reply.body },
      channels: {
        label: 'Channels',
        text: reply.channels.map((channel) => REPLY_CHANNEL_LABELS[channel]).join(', '),
      },
    }))
    records.update(savedReplyCollection, savedReplyId, edit.changes)
  },
})

export const deleteSavedReply = defineCommand({
  type: 'deleteSavedReply',
  permission: 'editRecords',
  payloadSchema: z.object({ savedReplyId: idSchema }),
  describe: () => ({ title: 'Delete saved reply' }),
  listTargets: ({ savedReplyId }) => [[savedReplyCollection, savedReplyId]],
  apply({ savedReplyId }, { records }) {
    records.delete(savedReplyCollection, savedReplyId)
  },
})

export const savedReplyCommands: Command[] = [createSavedReply, updateSavedReply, deleteSavedReply]
