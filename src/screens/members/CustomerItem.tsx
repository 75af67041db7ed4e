import type { ReactElement } from 'react'
import { memberCollection, type CustomerFields } from '@domain/members/records'
import { Avatar } from '@/components/Avatar'
import { Badge } from '@/components/Badge'
import { ListItem } from '@/components/ListItem'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRecord } from '@/store/hooks/useRecord'

interface CustomerItemProps {
  /** Any record with `customerFields`. */
  record: CustomerFields
}

/**
 * The customer of a detail screen, for a `ListGroup`. It opens the member. For a guest or a deleted
 * member, it shows the record's own copy of the details.
 */
export function CustomerItem({ record }: CustomerItemProps): ReactElement {
  const navigation = useAppNavigation()
  const { memberId, customerName, customerEmail } = record
  const { record: member, status } = useRecord(memberCollection, memberId)
  const email = member?.email ?? customerEmail ?? undefined
  const name = member?.name ?? (customerName || email || 'Guest')
  const details = {
    title: name,
    subtitle: email === name ? undefined : email,
    subtitleLineCount: 1,
    leading: <Avatar name={name} />,
  }

  if (memberId === null) return <ListItem {...details} />
  if (status === 'missing') {
    return <ListItem {...details} trailing={<Badge label="Deleted" tone="neutral" />} />
  }
  return (
    <ListItem
      {...details}
      onPress={() => openRecord(navigation, { kind: 'member', id: memberId })}
    />
  )
}
