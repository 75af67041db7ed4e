import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { createMember } from '@domain/members/commands'
import { memberCollection, type Member } from '@domain/members/records'
import { Button } from '@/components/Button'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import { spacing } from '@/theme'
import { MemberFormFields } from './MemberFormFields'
import { getMemberDraftKey, useMemberForm, type MemberFormValues } from './useMemberForm'

interface NewMemberFormProps {
  searchText: string
  knownValues?: Partial<MemberFormValues>
  onCreate: (member: Member) => void
  onBack: () => void
}

/** Adds a member inside the picker, so that the editor behind it stays open. */
export function NewMemberForm({
  searchText,
  knownValues,
  onCreate,
  onBack,
}: NewMemberFormProps): ReactElement {
  const session = useSession()
  const businessId = useBusiness().id
  const draft = useMemberForm(undefined, searchText, getMemberDraftKey(), knownValues)

  const saveMember = draft.form.handleSubmit(async (profile) => {
    const { memberId } = draft
    await draft.submitCommand(createMember, { memberId, ...profile })
    const member = session.getView(businessId, memberCollection).find(memberId)
    if (member) onCreate(member)
  })

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <Text role="heading" variant="overline" color="secondary">
          New member
        </Text>
        <MemberFormFields form={draft.form} autoFocus />
      </ScrollView>
      <Row style={styles.buttons}>
        <Button
          variant="secondary"
          label="Back"
          accessibilityLabel="Back to members"
          onPress={onBack}
        />
        <Button label="Add member" onPress={saveMember} isFlexible />
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, padding: spacing.lg },
  buttons: { alignItems: 'stretch', paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
