import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { Member } from '@domain/members/records'
import type { EmptyStateProps } from '@/components/EmptyState'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import { RecordList } from '@/components/RecordList'
import { Text } from '@/components/Text'
import { spacing } from '@/theme'
import { useMemberList } from './useMemberList'

const NO_MEMBERS: EmptyStateProps = {
  icon: 'people-outline',
  title: 'No members yet',
  explanation: 'Customers appear here when they order or write to you. You can also add them.',
}
const NO_MATCHING_MEMBERS: EmptyStateProps = {
  ...NO_MATCHES,
  explanation: 'Try a name, an email address, a phone number or a tag.',
}

interface MemberResultsProps {
  searchText: string
  renderRow: (member: Member) => ReactElement
  onAdd: () => void
  isFlush?: boolean
}

/** The list below a member search box. */
export function MemberResults({
  searchText,
  renderRow,
  onAdd,
  isFlush,
}: MemberResultsProps): ReactElement {
  const list = useMemberList(searchText)
  const empty = searchText.trim() === '' ? NO_MEMBERS : NO_MATCHING_MEMBERS
  const approximateHeading = (
    <Text role="heading" variant="overline" color="secondary" style={isFlush && styles.heading}>
      Similar spellings
    </Text>
  )
  return (
    <RecordList
      list={list}
      renderRow={renderRow}
      header={list.isApproximate ? approximateHeading : undefined}
      empty={{ ...empty, action: { label: 'Add a member', onPress: onAdd } }}
      isFlush={isFlush}
    />
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
