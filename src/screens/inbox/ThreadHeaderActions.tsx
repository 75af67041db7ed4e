import type { ReactElement } from 'react'
import { blockSender } from '@domain/blockedSenders/commands'
import type { RecordLink } from '@domain/core/records/recordLink'
import { convertEmailThread } from '@domain/inbox/commands'
import { formatThreadSubject } from '@domain/inbox/labels'
import type { EmailThread } from '@domain/inbox/records'
import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import { IconButton } from '@/components/IconButton'
import type { RowAction } from '@/components/SwipeActions'
import { useDisclosure } from '@/components/useDisclosure'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { AiToolsButton } from '@/screens/ai/AiToolsButton'
import { useQueueItem } from '@/screens/needsMe/useQueueItem'
import { createId } from '@/services/createId'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useThreadActions } from './useThreadActions'

interface ThreadHeaderActionsProps {
  thread: EmailThread
  seenCount: number
}

export function ThreadHeaderActions({ thread, seenCount }: ThreadHeaderActionsProps): ReactElement {
  const navigation = useAppNavigation()
  const queueCommand = useQueueCommand()
  const menu = useDisclosure()
  const { memberId, contactEmail } = thread
  const link: RecordLink = { kind: 'email', id: thread.id }
  const { isInQueue, openNextItem, reopenItem } = useQueueItem(link)
  const { mark, move, remove } = useThreadActions([thread], { seenCount, onUndone: reopenItem })

  function closeScreenAfter(action: RowAction): SheetAction {
    return {
      ...action,
      async onPress() {
        if (!(await action.onPress())) return
        if (isInQueue) openNextItem()
        else navigation.goBack()
      },
    }
  }

  async function convertThread(): Promise<void> {
    const ticketId = createId()
    if (await queueCommand(convertEmailThread, { threadId: thread.id, ticketId })) {
      navigation.replace('TicketDetail', { id: ticketId })
    }
  }

  const linkActions: SheetAction[] = [
    {
      label: 'Convert to ticket',
      description: 'The messages move to a new ticket, and so do later replies.',
      icon: 'help-buoy-outline',
      onPress: convertThread,
    },
    {
      label: 'Add a task',
      icon: 'checkbox-outline',
      onPress: () =>
        navigation.navigate('TaskEditor', { title: formatThreadSubject(thread), link }),
    },
  ]
  if (memberId !== null) {
    const onPress = (): void => openRecord(navigation, { kind: 'member', id: memberId })
    linkActions.push({ label: 'View member', icon: 'person-outline', onPress })
  }
  if (contactEmail !== null) {
    linkActions.push({
      label: 'Block sender',
      description: `New mail from ${contactEmail} goes to Trash.`,
      icon: 'ban',
      onPress: () =>
        queueCommand(
          blockSender,
          { blockedSenderId: createId(), email: contactEmail },
          { undo: { message: 'Sender blocked' } },
        ),
    })
  }

  return (
    <>
      <AiToolsButton link={link} />
      <IconButton {...closeScreenAfter(move)} />
      <IconButton label="More actions" icon="ellipsis-horizontal" onPress={menu.onOpen} />
      <ActionSheet
        {...menu}
        title="Conversation"
        actions={[...linkActions, closeScreenAfter(mark), closeScreenAfter(remove)]}
      />
    </>
  )
}
