import { useState, type ReactElement } from 'react'
import { createPreview } from '@domain/core/values/text'
import { savedRepliesQuery } from '@domain/savedReplies/queries'
import type { ReplyChannel, SavedReply } from '@domain/savedReplies/records'
import { fillVariables, type OrderVariables } from '@domain/savedReplies/variables'
import type { EmptyStateProps } from '@/components/EmptyState'
import { ListItem } from '@/components/ListItem'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import { RecordList } from '@/components/RecordList'
import { SearchBar } from '@/components/SearchBar'
import { Sheet, type SheetProps } from '@/components/Sheet'
import { useAfterDismissal } from '@/components/useAfterDismissal'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness, useMembership } from '@/store/hooks/useBusiness'
import { useSearchableList } from '@/store/hooks/useRecordSearch'

interface SavedReplyPickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  channel: ReplyChannel
  customerName: string
  order?: OrderVariables
  /** Receives the reply's text with its variables filled in. */
  onSelect: (text: string) => void
}

export function SavedReplyPickerSheet(props: SavedReplyPickerSheetProps): ReactElement {
  const navigation = useAppNavigation()
  const { closeAndRun, onDismissed } = useAfterDismissal(props.onClose)
  const openEditor = (): void => closeAndRun(() => navigation.navigate('SavedReplyEditor', {}))
  return (
    <Sheet
      title="Saved replies"
      isOpen={props.isOpen}
      onClose={props.onClose}
      onDismissed={onDismissed}
      isTall
    >
      <ReplyChoices {...props} onCreate={openEditor} />
    </Sheet>
  )
}

function ReplyChoices({
  channel,
  customerName,
  order,
  onSelect,
  onClose,
  onCreate,
}: SavedReplyPickerSheetProps & { onCreate: () => void }): ReactElement {
  const { id: businessId, name: businessName } = useBusiness()
  const agentName = useMembership().displayName
  const [searchText, setSearchText] = useState('')
  const list = useSearchableList(savedRepliesQuery({ businessId, channels: channel }), searchText)
  const empty: EmptyStateProps = {
    icon: 'flash-outline',
    title: 'No saved replies for this channel',
    explanation: 'Write an answer once, and insert it whenever you need it.',
    action: { label: 'Write a saved reply', onPress: onCreate },
  }

  function renderReply(reply: SavedReply): ReactElement {
    const text = fillVariables(reply.body, { customerName, agentName, businessName, order })
    return (
      <ListItem
        title={reply.title}
        subtitle={createPreview(text)}
        trailing={null}
        onPress={() => {
          onClose()
          onSelect(text)
        }}
      />
    )
  }

  return (
    <>
      <SearchBar label="Search saved replies" value={searchText} onChange={setSearchText} />
      <RecordList
        list={list}
        renderRow={renderReply}
        empty={searchText === '' ? empty : NO_MATCHES}
        isFlush
      />
    </>
  )
}
