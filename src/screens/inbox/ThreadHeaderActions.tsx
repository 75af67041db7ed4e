import type { ReactElement } from 'react'
import type { RecordLink } from '@domain/core/records/recordLink'
import { convertEmailThread } from '@domain/inbox/commands'
import { formatThreadSubject } from '@domain/inbox/labels'
import type { EmailThread } from '@domain/inbox/records'
import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import { IconButton } from '@/components/IconButton'
import { useDisclosure } from '@/components/useDisclosure'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { AiToolsButton } from '@/screens/ai/AiToolsButton'
import { createId } from '@/services/createId'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useThreadActions, type ThreadAction } from './useThreadActions'

interface ThreadHeaderActionsProps {
  thread: EmailThread
}

export function ThreadHeaderActions({ thread }: ThreadHeaderActionsProps): ReactElement {
  const navigation = useAppNavigation()
  const queueCommand = useQueueCommand()
  const menu = useDisclosure()
  const { mark, move, remove } = useThreadActions([thread])
  const { memberId } = thread
  const link: RecordLink = { kind: 'email', id: thread.id }

  function closeScreenAfter(action: ThreadAction): SheetAction {
    return {
      ...action,
      async onPress() {
        if (await action.onPress()) navigation.goBack()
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
