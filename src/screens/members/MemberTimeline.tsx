import type { ReactElement } from 'react'
import { activitiesQuery } from '@domain/members/queries'
import type { Member } from '@domain/members/records'
import { Button } from '@/components/Button'
import type { EmptyStateProps } from '@/components/EmptyState'
import { ListGroup } from '@/components/ListGroup'
import { ListPlaceholder } from '@/components/ListPlaceholder'
import { useRecordList } from '@/store/hooks/useRecordList'
import { ActivityItem } from './ActivityItem'

const TIMELINE_PAGE_SIZE = 10
const NO_ACTIVITY: EmptyStateProps = {
  icon: 'time-outline',
  title: 'No activity yet',
  explanation: 'Their orders, tickets, chats, emails and invoices appear here.',
}

interface MemberTimelineProps {
  member: Member
}

/** Pages on request instead of on scroll, so that what follows it stays reachable. */
export function MemberTimeline({ member }: MemberTimelineProps): ReactElement {
  const { id: memberId, businessId } = member
  const list = useRecordList(activitiesQuery({ businessId, memberId, limit: TIMELINE_PAGE_SIZE }))
  const placeholder = <ListPlaceholder list={list} empty={NO_ACTIVITY} />
  if (list.records.length === 0) return placeholder
  return (
    <>
      <ListGroup>
        {list.records.map((activity) => (
          <ActivityItem key={activity.id} activity={activity} />
        ))}
      </ListGroup>
      {list.status === 'error' && placeholder}
      {list.hasMore && (
        <Button variant="plain" label="Show earlier activity" onPress={list.loadMore} />
      )}
    </>
  )
}
