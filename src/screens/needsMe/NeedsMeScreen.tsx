import { useCallback, useEffect, useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import type { EmptyStateProps } from '@/components/EmptyState'
import { FilterChips } from '@/components/FilterChips'
import { OptionSheet } from '@/components/OptionSheet'
import { RecordList } from '@/components/RecordList'
import type { SectionProps } from '@/navigation/area'
import { showError, showSuccess, showWarning } from '@/services/notices'
import { useBusinesses } from '@/store/hooks/useBusinesses'
import { useNow } from '@/store/hooks/useNow'
import { getListStatus, type ListState } from '@/store/hooks/useRecordList'
import { useIsOnline, useSession } from '@/store/hooks/useSession'
import type { QueueRow } from './mergeSegments'
import { NeedsMeRow } from './NeedsMeRow'
import { QueueGroupRow } from './QueueGroupRow'
import type { NeedsMeItem } from './queueItem'
import { endSnooze, listSnoozeOptions, MAX_SNOOZE_COUNT, snoozeItem } from './snoozes'
import { useQueueStore } from './useNeedsMe'
import { RESUME_FILTER } from './useOpenQueueItem'

const NOTHING_DUE: EmptyStateProps = {
  icon: 'checkmark-done-outline',
  title: 'Nothing needs you right now',
  explanation:
    'Waiting customers, unread mail, your tasks, orders to ship and late invoices from all your businesses appear here.',
}
const NOTHING_SNOOZED: EmptyStateProps = {
  icon: 'alarm-outline',
  title: 'Nothing is snoozed',
  explanation:
    'A snoozed item comes back at the time you choose, or as soon as the customer writes, it becomes urgent or it is assigned to you.',
}

export function NeedsMeScreen({ initialFilter }: SectionProps): ReactElement {
  const session = useSession()
  const now = useNow()
  const queue = useQueueStore()
  const { rows, snoozedItems, dueCount, hasMore, isLoaded, hasError } = useStore(queue.state)
  const hasBusinessName = useBusinesses().businesses.length > 1
  const [resumed] = useState(initialFilter === RESUME_FILTER ? queue.position.getState() : null)
  const wasShowingSnoozed = Boolean(resumed?.opened?.item.snoozedUntil)
  const [isShowingSnoozed, setIsShowingSnoozed] = useState(wasShowingSnoozed)
  const [itemToSnooze, setItemToSnooze] = useState<NeedsMeItem>()

  // An empty list whose next rows are still on the server is not known to be empty.
  const isKnown = isLoaded && (isShowingSnoozed || rows.length > 0 || !hasMore)
  const list: ListState<QueueRow> = {
    records: isShowingSnoozed ? snoozedItems : rows,
    status: getListStatus({ isLoaded: isKnown, hasError, isOnline: useIsOnline() }),
    hasMore: hasMore && !isShowingSnoozed,
    loadMore: () => !isShowingSnoozed && queue.loadMore(),
    refresh: async () => queue.restartListeners(),
  }
  const renderRow = useCallback(
    (row: QueueRow) =>
      'count' in row ? (
        <QueueGroupRow group={row} hasBusinessName={hasBusinessName} />
      ) : (
        <NeedsMeRow item={row} hasBusinessName={hasBusinessName} onSnooze={setItemToSnooze} />
      ),
    [hasBusinessName],
  )

  useEffect(
    () => queue.position.setState({ scrollOffset: resumed?.scrollOffset ?? 0 }),
    [queue, resumed],
  )

  async function snoozeUntil(item: NeedsMeItem, expiresAt: number): Promise<void> {
    const snoozeCount = snoozedItems.filter(
      ({ businessId }) => businessId === item.businessId,
    ).length
    if (snoozeCount >= MAX_SNOOZE_COUNT) {
      return showWarning(`You can snooze up to ${MAX_SNOOZE_COUNT} items in one business.`)
    }
    await snoozeItem(session, item, expiresAt)
    showSuccess('Snoozed', {
      label: 'Undo',
      onPress: () => endSnooze(session, item).catch(showError),
    })
  }

  return (
    <>
      <FilterChips
        options={[
          { value: false, label: `Now (${dueCount})` },
          { value: true, label: `Snoozed (${snoozedItems.length})` },
        ]}
        value={isShowingSnoozed}
        onChange={setIsShowingSnoozed}
      />
      <RecordList
        list={list}
        renderRow={renderRow}
        empty={isShowingSnoozed ? NOTHING_SNOOZED : NOTHING_DUE}
        initialScrollOffset={resumed?.scrollOffset}
        onScroll={(scrollOffset) => queue.position.setState({ scrollOffset })}
      />
      <OptionSheet
        title="Snooze"
        isOpen={itemToSnooze !== undefined}
        onClose={() => setItemToSnooze(undefined)}
        options={listSnoozeOptions(now)}
        selectedValues={[]}
        onSelect={(expiresAt) =>
          itemToSnooze && snoozeUntil(itemToSnooze, expiresAt).catch(showError)
        }
      />
    </>
  )
}
