import { useState, type ReactElement } from 'react'
import type { Member } from '@domain/members/records'
import { Avatar } from '@/components/Avatar'
import { IconButton } from '@/components/IconButton'
import { ListItem } from '@/components/ListItem'
import { SearchBar } from '@/components/SearchBar'
import { Sheet, type SheetProps } from '@/components/Sheet'
import { MemberResults } from './MemberResults'
import { NewMemberForm } from './NewMemberForm'
import type { MemberFormValues } from './useMemberForm'

interface MemberPickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  newMemberValues?: Partial<MemberFormValues>
  onSelect: (member: Member) => void
}

export function MemberPickerSheet(props: MemberPickerSheetProps): ReactElement {
  return (
    <Sheet title="Choose a member" isOpen={props.isOpen} onClose={props.onClose} isTall>
      <MemberChoices {...props} />
    </Sheet>
  )
}

function MemberChoices({
  newMemberValues,
  onSelect,
  onClose,
}: MemberPickerSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('')
  const [isAdding, setIsAdding] = useState(false)
  const openForm = (): void => setIsAdding(true)

  function selectMember(member: Member): void {
    onClose()
    onSelect(member)
  }

  function renderMember(member: Member): ReactElement {
    return (
      <ListItem
        title={member.name}
        subtitle={member.email}
        leading={<Avatar name={member.name} />}
        trailing={null}
        onPress={() => selectMember(member)}
      />
    )
  }

  if (isAdding) {
    return (
      <NewMemberForm
        searchText={searchText}
        knownValues={newMemberValues}
        onCreate={selectMember}
        onBack={() => setIsAdding(false)}
      />
    )
  }
  return (
    <>
      <SearchBar label="Search members" value={searchText} onChange={setSearchText}>
        <IconButton label="New member" icon="add" isFilled onPress={openForm} />
      </SearchBar>
      <MemberResults searchText={searchText} renderRow={renderMember} onAdd={openForm} isFlush />
    </>
  )
}
