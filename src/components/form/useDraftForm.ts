import { useContext, useEffect, useState } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import type { LocalAttachment } from '@domain/attachments/records'
import type { Command } from '@domain/core/commands/command'
import { pickChanges } from '@domain/core/records/pickChanges'
import { showError } from '@/services/notices'
import { BusinessContext } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import { ACCOUNT_SCOPE } from '@/store/records/cachedCollection'
import { useValidatedForm } from './useValidatedForm'

export interface DraftControls {
  hasDraft: () => boolean
  discardDraft: () => void
}

export interface DraftForm<Values extends FieldValues, Output> extends DraftControls {
  form: UseFormReturn<Values, unknown, Output>
  /** The values when the form opened, without its draft. Pass them to `pickChanges`. */
  initialValues: Values
  /**
   * Queues the command and moves the draft into it, from where it returns if the command is refused.
   * If the promise rejects, the draft is untouched.
   */
  submitCommand: <Payload, Input>(
    command: Command<Payload, Input>,
    payload: NoInfer<Input>,
    uploads?: LocalAttachment[],
  ) => Promise<void>
}

/** A form whose changed fields are saved as they are typed, under the open business and `draftKey`. */
export function useDraftForm<Values extends FieldValues, Output>(
  draftKey: string,
  schema: z.ZodType<Output, Values>,
  currentValues: NoInfer<Values>,
): DraftForm<Values, Output> {
  const { drafts, outbox } = useSession()
  const scope = useContext(BusinessContext)?.business.id ?? ACCOUNT_SCOPE
  const [initialValues] = useState(currentValues)
  const form = useValidatedForm(schema, { ...initialValues, ...drafts.find(scope, draftKey) })

  useEffect(
    function saveChanges() {
      let previousJson = JSON.stringify(form.getValues())
      return form.subscribe({
        formState: { values: true },
        callback({ values }) {
          // A blur or a validation must not bring back a draft that was just submitted.
          if (JSON.stringify(values) === previousJson) return
          previousJson = JSON.stringify(values)
          drafts.save(scope, draftKey, pickChanges(initialValues, values)).catch(showError)
        },
      })
    },
    [form, drafts, scope, draftKey, initialValues],
  )

  useEffect(
    function showDraftOfRefusedCommand() {
      return drafts.state.subscribe(() => {
        const draft = drafts.find(scope, draftKey)
        const isUntouched = Object.keys(pickChanges(initialValues, form.getValues())).length === 0
        if (draft && isUntouched) form.reset({ ...initialValues, ...draft })
      })
    },
    [form, drafts, scope, draftKey, initialValues],
  )

  function discardDraft(): void {
    drafts.save(scope, draftKey, {}).catch(showError)
  }

  return {
    form,
    initialValues,
    hasDraft: () => drafts.find(scope, draftKey) !== undefined,
    discardDraft,
    async submitCommand(command, payload, uploads) {
      const values = drafts.find(scope, draftKey)
      await outbox.enqueue(scope, command, payload, {
        draft: values && { key: draftKey, values },
        uploads,
      })
      discardDraft()
    },
  }
}
