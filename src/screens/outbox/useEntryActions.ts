import { StackActions, useRoute } from '@react-navigation/native'
import { formatCount } from '@domain/core/values/text'
import type { ButtonProps } from '@/components/Button'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { copyText } from '@/services/clipboard'
import { confirmAction, showWarning } from '@/services/notices'
import { useBusinesses } from '@/store/hooks/useBusinesses'
import { useSession } from '@/store/hooks/useSession'
import {
  isOutcomeUnknown,
  resolveCommand,
  type OutboxEntry,
  type ScreenRoute,
} from '@/store/outbox/outboxEntry'
import { discardEntry, resendEntry, withdrawForEditing } from '@/store/session/repairEntry'
import type { Session } from '@/store/session/Session'

/** Asks first, and promises only what is known about the entry. */
export async function confirmDiscard(session: Session, entry: OutboxEntry): Promise<void> {
  const { outbox } = session
  const waitingCount = outbox
    .listEntries()
    .filter(({ id }) => outbox.findBlocker(id)?.id === entry.id).length
  const sentences = [
    isOutcomeUnknown(entry)
      ? 'It may already have arrived. Discarding only stops this phone from trying again.'
      : 'It will not be sent, and cannot be brought back.',
    waitingCount > 0 &&
      `${formatCount(waitingCount, 'later change')} will then be sent without it.`,
  ]
  const message = sentences.filter(Boolean).join(' ')
  if (!(await confirmAction({ title: 'Discard this change?', message, confirmLabel: 'Discard' })))
    return
  const current = outbox.findEntry(entry.id)
  const isSentMeanwhile = !current || (isOutcomeUnknown(current) && !isOutcomeUnknown(entry))
  if (isSentMeanwhile) showWarning('This change was sent before you discarded it.')
  else discardEntry(session, current)
}

/** What the user can do with an entry in its present state. */
export function useEntryActions(entry: OutboxEntry): ButtonProps[] {
  const session = useSession()
  const navigation = useAppNavigation()
  const currentRouteName = useRoute().name
  const { businessId, draft, description } = entry
  const hasAccess = useBusinesses().businesses.some(({ business }) => business.id === businessId)

  async function openForm(draftKey: string, route: ScreenRoute): Promise<void> {
    const otherDraft = session.drafts.find(businessId, draftKey)
    if (otherDraft && otherDraft.entryId !== entry.id && !(await confirmDraftReplacement())) return
    if (!withdrawForEditing(session, entry.id))
      return showWarning('This change has already been sent.')
    // A composer in the thread that shows this entry takes the draft where it is.
    if (route.name === currentRouteName) return
    if (businessId === session.state.getState().selectedBusinessId) {
      navigation.dispatch(StackActions.push(route.name, route.params))
    } else {
      session.selectBusiness(businessId, [{ name: 'Tabs' }, { name: 'UnsentChanges' }, route])
    }
  }

  const actions = listSendActions(session, entry)
  const { text } = description
  const route = draft?.route
  if (route && hasAccess && !isOutcomeUnknown(entry)) {
    actions.push({ label: 'Edit', onPress: () => openForm(draft.key, route) })
  }
  if (text) actions.push({ label: 'Copy text', onPress: () => copyText(text) })
  return [
    ...actions,
    { label: 'Discard', variant: 'destructive', onPress: () => confirmDiscard(session, entry) },
  ]
}

function listSendActions(session: Session, entry: OutboxEntry): ButtonProps[] {
  const { id, status, conflict, duplicate } = entry
  if (status === 'failed') return [{ label: 'Retry', onPress: () => session.outbox.retry(id) }]
  const canSucceed = !duplicate && conflict?.override !== null && resolveCommand(entry)
  if (status === 'queued' || !canSucceed) return []
  const labels = { editing: 'Send as it was', refused: conflict ? 'Send anyway' : 'Try again' }
  return [{ label: labels[status], onPress: () => resendEntry(session, entry) }]
}

function confirmDraftReplacement(): Promise<boolean> {
  return confirmAction({
    title: 'Replace your other draft?',
    message: 'This form holds a draft that you have not sent. Finish that one first to keep both.',
    confirmLabel: 'Replace',
  })
}
