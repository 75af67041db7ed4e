import { useCallback, useState, type ReactElement } from 'react'
import { Banner } from '@/components/Banner'
import type { EmptyStateProps } from '@/components/EmptyState'
import { FilterChips } from '@/components/FilterChips'
import { OptionSheet } from '@/components/OptionSheet'
import { RecordList } from '@/components/RecordList'
import { showError, showSuccess, showWarning } from '@/services/notices'
import { useNow } from '@/store/hooks/useNow'
import { getListStatus, type ListState } from '@/store/hooks/useRecordList'
import { useIsOnline, useSession } from '@/store/hooks/useSession'
import { useRequiredContext } from '@/store/useRequiredContext'
import type { NeedsMeItem } from './listQueueItems'
import { NeedsMeContext } from './NeedsMeProvider'
import { NeedsMeRow } from './NeedsMeRow'
import { endSnooze, listSnoozeOptions, snoozeItem } from './snoozes'
import { MAX_SNOOZE_COUNT } from './sources'
import { useNeedsMe } from './useNeedsMe'

const NOTHING_DUE: EmptyStateProps = {
  icon: 'checkmark-done-outline',
  title: 'Nothing needs you right now',
  explanation:
    'Waiting customers, due tasks, orders to ship and late invoices from all your businesses appear here.',
}
const NOTHING_SNOOZED: EmptyStateProps = {
  icon: 'alarm-outline',
  title: 'Nothing is snoozed',
  explanation:
    'A snoozed item comes back at the time you choose, or as soon as the customer writes.',
}

export function NeedsMeScreen(): ReactElement {
  const session = useSession()
  const now = useNow()
  const { items, isLoaded, isPartial } = useNeedsMe()
  const { hasError, restart } = useRequiredContext(NeedsMeContext)
  const [isShowingSnoozed, setIsShowingSnoozed] = useState(false)
  const [itemToSnooze, setItemToSnooze] = useState<NeedsMeItem>()
  const dueItems = items.filter((item) => item.snoozedUntil === null)
  const snoozedItems = items.filter((item) => item.snoozedUntil !== null)

  const list: ListState<NeedsMeItem> = {
    records: isShowingSnoozed ? snoozedItems : dueItems,
    status: getListStatus({ isLoaded, hasError, isOnline: useIsOnline() }),
    hasMore: false,
    loadMore: () => undefined,
    refresh: async () => restart(),
  }
  const renderRow = useCallback(
    (item: NeedsMeItem) => <NeedsMeRow item={item} onSnooze={setItemToSnooze} />,
    [],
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
          { value: false, label: `Now (${dueItems.length})` },
          { value: true, label: `Snoozed (${snoozedItems.length})` },
        ]}
        value={isShowingSnoozed}
        onChange={setIsShowingSnoozed}
      />
      <RecordList
        list={list}
        renderRow={renderRow}
        empty={isShowingSnoozed ? NOTHING_SNOOZED : NOTHING_DUE}
        header={
          isPartial ? (
            <Banner
              tone="blue"
              icon="layers"
              message="Long queues show their first items. More follow as you work."
            />
          ) : undefined
        }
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
