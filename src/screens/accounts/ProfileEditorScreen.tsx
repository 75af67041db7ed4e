import type { ReactElement } from 'react'
import { z } from 'zod'
import { userCollection } from '@domain/accounts/records'
import { EditorScreen } from '@/components/EditorScreen'
import { Field } from '@/components/form/Field'
import { TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { useSignedInUser } from '@/store/hooks/useSession'
import { ACCOUNT_SCOPE } from '@/store/records/cachedCollection'
import { displayNameSchema } from './fields'
import { useDisplayName } from './useDisplayName'

const profileSchema = z.object({ displayName: displayNameSchema })

export function ProfileEditorScreen({ navigation }: ScreenProps<'ProfileEditor'>): ReactElement {
  const { account, session } = useSignedInUser()
  const { id, email } = account
  const draft = useDraftForm('profile', profileSchema, { displayName: useDisplayName() ?? '' })

  const saveProfile = draft.form.handleSubmit(async ({ displayName }) => {
    await session.saveOwnDocument(ACCOUNT_SCOPE, userCollection, id, { email, displayName })
    draft.discardDraft()
    navigation.goBack()
  })

  return (
    <EditorScreen title="Edit profile" draft={draft} onSubmit={saveProfile}>
      <TextField
        control={draft.form.control}
        name="displayName"
        label="Name"
        hint="Your team and your customers see it, in all your businesses."
        autoComplete="name"
        autoCapitalize="words"
      />
      <Field label="Email" hint="You sign in with this address.">
        <Text variant="paragraph">{email}</Text>
      </Field>
    </EditorScreen>
  )
}
