import isEqual from 'fast-deep-equal'
import { useCallback, useEffect, useEffectEvent, useRef, type RefObject } from 'react'
import type { TextInput } from 'react-native'
import type { MailMessage } from '@domain/mail/records'
import type { ReplyAddresses } from '@domain/mail/replyAddresses'
import type { ThreadLink } from '@domain/mailThreads/threadMessage'
import { getShownCount } from '@/screens/mail/seenCounts'
import { useQueueItem } from '@/screens/needsMe/useQueueItem'
import { useHasDraft } from '@/store/hooks/useHasDraft'
import type { ListState } from '@/store/hooks/useRecordList'
import { useSession } from '@/store/hooks/useSession'
import { createComposerValues, isDraftIncomplete, type ComposerDefaults } from './composerForm'
import { useDuplicateReplyGuard, type DuplicateReplyGuard } from './useDuplicateReplyGuard'
import { useGuardedMessages } from './useGuardedMessages'
import { useMailForm, type MailForm, type SendMail } from './useMailForm'
import { useSuggestedText, type Suggestion } from './useSuggestedText'

interface ThreadReplyOptions {
  link: ThreadLink
  draftKey: string
  messages: ListState<MailMessage>
  /** The empty composer follows them. A draft keeps those with which it began. */
  defaults: ComposerDefaults
  suggestion?: Suggestion
}

export interface ThreadReply extends MailForm {
  inputRef: RefObject<TextInput | null>
  unseenMessagesSheet: DuplicateReplyGuard['sheet']
  /** Turns the draft into a reply to the message `parentMessageId`, and keeps its text. */
  addressReply: (addresses: ReplyAddresses, parentMessageId: string | null) => void
}

/** The form under a thread. A submitted reply can be undone, and Needs me moves on. */
export function useThreadReply(options: ThreadReplyOptions): ThreadReply {
  const { draftKey, messages } = options
  const { userId } = useSession()
  const { openNextItem, reopenItem } = useQueueItem(options.link)
  const inputRef = useRef<TextInput>(null)
  const values = createComposerValues(options.defaults)
  const mailForm = useMailForm(draftKey, values)
  const { form, initialValues, restartForm } = mailForm.draft
  const hasDraft = useHasDraft(draftKey)
  const guard = useDuplicateReplyGuard({
    draftKey,
    messages: useGuardedMessages(messages),
  })

  const isOutdated = !isEqual(initialValues, values)
  const showDefaults = useEffectEvent(() => {
    if (mailForm.draft.hasDraft()) return
    if (isOutdated || !isEqual(form.getValues(), values)) restartForm()
  })
  useEffect(() => showDefaults(), [hasDraft, isOutdated])

  // The text begins a draft, so it waits until the form has its recipients from the messages.
  const isAddressed = hasDraft || (messages.status !== 'loading' && !isOutdated)
  useSuggestedText(
    isAddressed ? options.suggestion : undefined,
    () => form.getValues('body'),
    (text) => form.setValue('body', text),
  )

  const addressReply = useCallback<ThreadReply['addressReply']>(
    ({ from, to, cc }, parentMessageId) => {
      form.setValue('from', from)
      form.setValue('to', to.join(', '))
      form.setValue('cc', cc.join(', '))
      form.setValue('parentMessageId', parentMessageId)
      form.clearErrors(['from', 'to', 'cc'])
      inputRef.current?.focus()
    },
    [form],
  )

  const completeAddresses = useEffectEvent(() => {
    if (!isDraftIncomplete(form.getValues(), initialValues, values)) return
    form.setValue('from', values.from)
    form.setValue('cc', values.cc)
    form.setValue('parentMessageId', values.parentMessageId)
  })
  useEffect(() => {
    if (hasDraft) completeAddresses()
  }, [hasDraft, values.parentMessageId])

  function submitForm(send: SendMail): Promise<void> {
    return mailForm.submitForm(async (mail, submit) => {
      if (guard.showUnseenMessages()) return
      const shownCount = getShownCount(messages.records, userId)
      const lastSeenMessageCount = Math.max(mail.lastSeenMessageCount ?? 0, shownCount)
      await send({ ...mail, lastSeenMessageCount }, async (command, payload, undo) => {
        await submit(command, payload, { message: 'Sending reply', ...undo, onUndone: reopenItem })
        openNextItem()
      })
    })
  }

  return {
    ...mailForm,
    inputRef,
    unseenMessagesSheet: guard.sheet,
    addressReply,
    submitForm,
  }
}
