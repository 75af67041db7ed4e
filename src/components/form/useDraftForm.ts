import { useRoute } from '@react-navigation/native'
import { useContext, useEffect, useState } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import type { Command } from '@domain/core/commands/command'
import { pickChanges } from '@domain/core/records/pickChanges'
import { showError } from '@/services/notices'
import type { Draft } from '@/store/DraftStore'
import { BusinessContext } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import { ACCOUNT_SCOPE } from '@/store/records/cachedCollection'
import { queueCommand, type QueueOptions } from '@/store/session/queueCommand'
import { useValidatedForm } from './useValidatedForm'

export interface DraftControls {
  /** Whether the form shows a draft from earlier instead of the current values. */
  isRestored?: boolean
  hasDraft: () => boolean
  discardDraft: () => void
  /** Discards the draft, and shows the current values. */
  restartForm?: () => void
}

export interface DraftForm<Values extends FieldValues, Output> extends Required<DraftControls> {
  form: UseFormReturn<Values, unknown, Output>
  /** The values that the author saw when the draft began. Pass them to `createEdit`. */
  initialValues: Values
  /**
   * Queues the command and moves the draft into it, from where it returns if the command is refused,
   * edited or undone. If the promise rejects, the draft is untouched.
   */
  submitCommand: <Payload, Input>(
    command: Command<Payload, Input>,
    payload: NoInfer<Input>,
    options?: Pick<QueueOptions, 'uploads' | 'undo'>,
  ) => Promise<void>
}

interface FormOrigin<Values> {
  initialValues: Values
  isRestored: boolean
}

/** A form that is saved whole as it is typed, under the open business and `draftKey`. */
export function useDraftForm<Values extends FieldValues, Output>(
  draftKey: string,
  schema: z.ZodType<Output, Values>,
  currentValues: NoInfer<Values>,
): DraftForm<Values, Output> {
  const session = useSession()
  const { drafts, outbox } = session
  const { name, params } = useRoute()
  const scope = useContext(BusinessContext)?.business.id ?? ACCOUNT_SCOPE
  const findDraft = (): Draft | undefined => drafts.find(scope, draftKey)
  const [origin, setOrigin] = useState(() => getOrigin(currentValues, findDraft()))
  const { initialValues } = origin
  const form = useValidatedForm(schema, { ...initialValues, ...findDraft()?.values })

  useEffect(
    function saveChanges() {
      let previousJson = JSON.stringify(form.getValues())
      return form.subscribe({
        formState: { values: true },
        callback({ values, name: fieldName }) {
          const isChanged = JSON.stringify(values) !== previousJson
          previousJson = JSON.stringify(values)
          // A blur, a validation or a reset must not bring back a draft that was just submitted.
          if (!isChanged || fieldName === undefined) return
          const draft = drafts.find(scope, draftKey)
          const write =
            isEdited(initialValues, values) || outbox.findEntry(draft?.entryId)
              ? drafts.save(scope, draftKey, { ...draft, values, initialValues })
              : drafts.remove(scope, draftKey)
          write.catch(showError)
        },
      })
    },
    [form, drafts, outbox, scope, draftKey, initialValues],
  )

  useEffect(
    function showReturnedDraft() {
      let shownEntryId = drafts.find(scope, draftKey)?.entryId
      return drafts.state.subscribe(() => {
        const draft = drafts.find(scope, draftKey)
        const isReturned = draft?.entryId !== undefined && draft.entryId !== shownEntryId
        const isWithdrawn = shownEntryId !== undefined && !draft
        shownEntryId = draft?.entryId
        if (!isReturned && !isWithdrawn) return
        const next = getOrigin(initialValues, draft)
        setOrigin(next)
        form.reset({ ...next.initialValues, ...draft?.values })
      })
    },
    [form, drafts, scope, draftKey, initialValues],
  )

  function discardDraft(): void {
    const entryId = findDraft()?.entryId
    if (entryId) outbox.resume(entryId)
    drafts.remove(scope, draftKey).catch(showError)
  }

  return {
    form,
    ...origin,
    hasDraft: () => findDraft() !== undefined,
    discardDraft,
    restartForm() {
      discardDraft()
      setOrigin(getOrigin(currentValues))
      form.reset(currentValues)
    },
    async submitCommand(command, payload, options) {
      const { entryId, seenAt } = findDraft() ?? {}
      const values = form.getValues()
      await queueCommand(session, scope, command, payload, {
        ...options,
        draft: { key: draftKey, route: { name, params }, values, initialValues, seenAt },
        replacedId: entryId,
      })
      discardDraft()
      setOrigin({ initialValues, isRestored: false })
    },
  }
}

function getOrigin<Values>(currentValues: Values, draft?: Draft): FormOrigin<Values> {
  return {
    initialValues: { ...currentValues, ...draft?.initialValues },
    isRestored: draft !== undefined,
  }
}

function isEdited<Values extends object>(initialValues: Values, values: Values): boolean {
  return Object.keys(pickChanges(initialValues, values)).length > 0
}
