import { useMemo } from 'react'
import { isGroupChat } from '@domain/chat/access'
import { getDirectChatId, getMemberChatId, getSmsThreadId } from '@domain/chat/conversationIds'
import { conversationCollection, type ConversationKind } from '@domain/chat/records'
import {
  startDirectChat,
  startGroupChat,
  startMemberChat,
  startSmsThread,
} from '@domain/chat/startCommands'
import type { Command } from '@domain/core/commands/command'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { createId } from '@/services/createId'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useSession } from '@/store/hooks/useSession'

export type CustomerKind = Exclude<ConversationKind, 'team'>

/** Each function replaces the current screen with the conversation, which it creates if missing. */
interface ConversationStarter {
  openMemberChat: (memberId: string) => Promise<void>
  openSmsThread: (phone: string, memberId?: string) => Promise<void>
  openTeamChat: (colleagueIds: string[], title: string) => Promise<void>
}

export function useStartConversation(): ConversationStarter {
  const navigation = useAppNavigation()
  const session = useSession()
  const businessId = useBusiness().id
  const queueCommand = useQueueCommand()

  return useMemo(() => {
    async function startAndOpen<Payload, Input>(
      id: string,
      command: Command<Payload, Input>,
      payload: NoInfer<Input>,
    ): Promise<void> {
      if (await queueCommand(command, payload)) navigation.replace('Conversation', { id })
    }

    async function openGroupChat(participantIds: string[], title: string): Promise<void> {
      const conversations = session.getView(businessId, conversationCollection).list()
      const existing = conversations.find(
        (other) =>
          isGroupChat(other) &&
          (title === '' || title === other.title) &&
          other.participantIds.length === participantIds.length &&
          other.participantIds.every((id) => participantIds.includes(id)),
      )
      if (existing) return navigation.replace('Conversation', { id: existing.id })
      const conversationId = createId()
      await startAndOpen(conversationId, startGroupChat, { conversationId, participantIds, title })
    }

    return {
      openMemberChat: (memberId) =>
        startAndOpen(getMemberChatId(memberId), startMemberChat, { memberId }),
      openSmsThread: (phone, memberId) =>
        startAndOpen(getSmsThreadId(businessId, phone), startSmsThread, { phone, memberId }),
      openTeamChat(colleagueIds, title) {
        const participantIds = [session.userId, ...colleagueIds]
        if (colleagueIds.length > 1) return openGroupChat(participantIds, title)
        const id = getDirectChatId(businessId, participantIds)
        return startAndOpen(id, startDirectChat, { participantIds })
      },
    }
  }, [navigation, session, businessId, queueCommand])
}
