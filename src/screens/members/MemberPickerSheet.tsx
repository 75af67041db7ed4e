import { useState, type ReactElement } from 'react'
import { membersQuery } from '../../../domain/members/queries'
import type { Member } from '../../../domain/members/records'
import { Avatar } from '../../components/Avatar'
import { ListItem } from '../../components/ListItem'
import { NO_MATCHES } from '../../components/ListPlaceholder'
import { RecordList } from '../../components/RecordList'
import { SearchBar } from '../../components/SearchBar'
import { Sheet, type SheetProps } from '../../components/Sheet'
import { useBusiness } from '../../store/hooks/useBusiness'
import { useSearchableList } from '../../store/hooks/useRecordSearch'

interface MemberPickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  onSelect: (member: Member) => void
}

export function MemberPickerSheet(props: MemberPickerSheetProps): ReactElement {
  return (
    <Sheet title="Choose a member" isOpen={props.isOpen} onClose={props.onClose} isTall>
      <MemberChoices {...props} />
    </Sheet>
  )
}

function MemberChoices({ onSelect, onClose }: MemberPickerSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('')
  const list = useSearchableList(membersQuery({ businessId: useBusiness().id }), searchText)

  function renderMember(member: Member): ReactElement {
    return (
      <ListItem
        title={member.name}
        subtitle={member.email}
        leading={<Avatar name={member.name} />}
        trailing={null}
        onPress={() => {
          onClose()
          onSelect(member)
        }}
      />
    )
  }

  return (
    <>
      <SearchBar label="Search members" value={searchText} onChange={setSearchText} />
      <RecordList list={list} renderRow={renderMember} empty={NO_MATCHES} isFlush />
    </>
  )
}
