import type { Invoice } from '@domain/invoices/records'
import type { StatusCommand } from '@domain/invoices/statusCommands'
import { confirmAction, type Confirmation } from '@/services/notices'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'

type ConfirmAndQueue = (command: StatusCommand, confirmation: Confirmation) => Promise<boolean>

/** No change of an invoice's status can be undone, so each is confirmed before it is queued. */
export function useConfirmedCommand({ id: invoiceId, memberId }: Invoice): ConfirmAndQueue {
  const queueCommand = useQueueCommand()
  return async (command, confirmation) =>
    (await confirmAction(confirmation)) && queueCommand(command, { invoiceId, memberId })
}
