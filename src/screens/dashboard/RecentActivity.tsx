import type { ReactElement } from 'react'
import type { Activity } from '@domain/members/records'
import type { EmptyStateProps } from '@/components/EmptyState'
import { ListGroup } from '@/components/ListGroup'
import { ListPlaceholder } from '@/components/ListPlaceholder'
import { ActivityItem } from '@/screens/members/ActivityItem'
import type { ListState } from '@/store/hooks/useRecordList'

const NO_ACTIVITY: EmptyStateProps = {
  icon: 'pulse-outline',
  title: 'No activity yet',
  explanation: 'Orders, tickets, chats, emails and invoices show up here as they happen.',
}

interface RecentActivityProps {
  list: ListState<Activity>
}

export function RecentActivity({ list }: RecentActivityProps): ReactElement {
  if (list.records.length === 0) return <ListPlaceholder list={list} empty={NO_ACTIVITY} />
  return (
    <ListGroup>
      {list.records.map((activity) => (
        <ActivityItem key={activity.id} activity={activity} isCustomerShown />
      ))}
    </ListGroup>
  )
}
