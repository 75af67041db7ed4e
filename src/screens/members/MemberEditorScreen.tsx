import type { ReactElement } from 'react'
import { createMember, updateMember } from '@domain/members/commands'
import { memberCollection, type Member } from '@domain/members/records'
import { EditorScreen } from '@/components/EditorScreen'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useEditedRecord } from '@/store/hooks/useEditedRecord'
import { MemberFormFields } from './MemberFormFields'
import { createMemberEdit, getMemberDraftKey, useMemberForm } from './useMemberForm'

export function MemberEditorScreen({ route }: ScreenProps<'MemberEditor'>): ReactElement {
  const { id, searchText } = route.params
  const draftKey = getMemberDraftKey(id)
  const { record, unavailableStatus } = useEditedRecord(memberCollection, id, draftKey)
  if (unavailableStatus)
    return <RecordUnavailableScreen title="Member" status={unavailableStatus} />
  return <MemberForm draftKey={draftKey} member={record} searchText={searchText} />
}

interface MemberFormProps {
  draftKey: string
  member: Member | undefined
  searchText: string | undefined
}

function MemberForm({ draftKey, member, searchText }: MemberFormProps): ReactElement {
  const navigation = useAppNavigation()
  const draft = useMemberForm(member, searchText, draftKey)
  const { memberId } = draft

  const saveMember = draft.form.handleSubmit(async (profile) => {
    if (member) {
      const edit = createMemberEdit(draft.initialValues, profile)
      await draft.submitCommand(updateMember, { memberId, ...edit })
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
