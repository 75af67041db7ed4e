import { useState, type ReactElement } from 'react'
import { pickChanges } from '@domain/core/records/pickChanges'
import { createMember, updateMember } from '@domain/members/commands'
import { memberCollection, type Member } from '@domain/members/records'
import { EditorScreen } from '@/components/EditorScreen'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRecord } from '@/store/hooks/useRecord'
import { MemberFormFields } from './MemberFormFields'
import { useMemberForm } from './useMemberForm'

export function MemberEditorScreen({ route }: ScreenProps<'MemberEditor'>): ReactElement {
  const { id, searchText } = route.params
  const { record, status } = useRecord(memberCollection, id)
  if (id && !record) return <RecordUnavailableScreen title="Member" status={status} />
  return <MemberForm member={record} searchText={searchText} />
}

interface MemberFormProps {
  member: Member | undefined
  searchText: string | undefined
}

function MemberForm({ member, searchText }: MemberFormProps): ReactElement {
  const navigation = useAppNavigation()
  // Changes are relative to the member as it was opened, so a colleague's later edit is kept.
  const [initialMember] = useState(member)
  const draft = useMemberForm(initialMember, searchText)
  const { memberId } = draft

  const saveMember = draft.form.handleSubmit(async (profile) => {
    if (initialMember) {
      const changes = pickChanges(initialMember, profile)
      await draft.submitCommand(updateMember, { memberId, changes })
    } else {
      await draft.submitCommand(createMember, { memberId, ...profile })
    }
    navigation.goBack()
  })

  return (
    <EditorScreen title={member ? 'Edit member' : 'New member'} draft={draft} onSubmit={saveMember}>
      <MemberFormFields form={draft.form} autoFocus={!member} />
    </EditorScreen>
  )
}
