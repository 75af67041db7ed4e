import { memo, useEffect, useRef, type ReactElement } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import type { ListState } from '@/store/hooks/useRecordList'
import { sizes, spacing } from '@/theme'
import { Banner } from './Banner'
import { Button } from './Button'
import type { EmptyStateProps } from './EmptyState'
import { ListPlaceholder } from './ListPlaceholder'
import { useRefreshControl } from './useRefreshControl'

const INITIAL_ROW_COUNT = 8
const MIN_ROW_HEIGHT = sizes.touchTarget + spacing.md
/** A new message does not scroll the history, unless the reader is at the newest one. */
const THREAD_SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: sizes.logo }

interface RowSlotProps {
  record: { id: string }
  renderRow(record: { id: string }): ReactElement
}

const RowSlot = memo(function RowSlot({ record, renderRow }: RowSlotProps): ReactElement {
  return renderRow(record)
})

interface RecordListProps<R> {
  list: ListState<R>
  /** Keep it stable (module level or `useCallback`): then only a changed record's row renders. */
  renderRow: (record: R) => ReactElement
  empty: EmptyStateProps
  /** Shown before the first record, which is at the bottom of an inverted list. */
  header?: ReactElement
  /** For a thread: the first record, the newest, is at the bottom and in view. */
  isInverted?: boolean
  /** For `ListItem` rows in a sheet: no padding and no gaps. */
  isFlush?: boolean
  /** How many rows the first render contains. */
  initialRowCount?: number
  /** When it changes, the list scrolls back to its first record. */
  scrollResetKey?: string
  /** An offset from `onScroll`, to which the list returns when it is mounted again. */
  initialScrollOffset?: number
  onScroll?: (offset: number) => void
}

/** The frame of every list: virtualised, with paging, pull to refresh and the four states. */
export function RecordList<R extends { id: string }>({
  list,
  renderRow,
  empty,
  header,
  isInverted = false,
  isFlush = false,
  initialRowCount = INITIAL_ROW_COUNT,
  scrollResetKey,
  initialScrollOffset = 0,
  onScroll,
}: RecordListProps<R>): ReactElement {
  const listRef = useRef<FlatList<R>>(null)
  const isRestoring = useRef(initialScrollOffset > 0)
  const refreshControl = useRefreshControl(list.refresh)
  const hasRecords = list.records.length > 0

  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToOffset({ offset: 0 })
  }, [scrollResetKey])

  function restoreScrollOffset(_width: number, contentHeight: number): void {
    if (!isRestoring.current || contentHeight === 0) return
    isRestoring.current = false
    listRef.current?.scrollToOffset({ offset: initialScrollOffset, animated: false })
  }

  return (
    <FlatList
      ref={listRef}
      data={list.records}
      keyExtractor={(record) => record.id}
      renderItem={({ item }) => <RowSlot record={item} renderRow={renderRow} />}
      inverted={isInverted && hasRecords}
      maintainVisibleContentPosition={isInverted ? THREAD_SCROLL_ANCHOR : undefined}
      // The rows above the offset must have a height before the list can scroll past them.
      initialNumToRender={initialRowCount + Math.ceil(initialScrollOffset / MIN_ROW_HEIGHT)}
      onContentSizeChange={restoreScrollOffset}
      onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
      ListHeaderComponent={header}
      ListEmptyComponent={<ListPlaceholder list={list} empty={empty} />}
      ListFooterComponent={<ListFooter list={list} />}
      onEndReached={hasRecords ? list.loadMore : undefined}
      onEndReachedThreshold={1}
      refreshControl={isInverted ? undefined : refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !isFlush && styles.padded]}
    />
  )
}

function ListFooter({ list }: { list: ListState<unknown> }): ReactElement | null {
  if (list.status === 'error' && list.records.length > 0) {
    const action = { label: 'Try again', onPress: list.refresh }
    return <Banner tone="red" message="This list could not be updated." action={action} />
  }
  return list.hasMore ? <Button variant="plain" label="Load more" onPress={list.loadMore} /> : null
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
})
