import type { ReactElement } from 'react'
import { z } from 'zod'
import { deleteBusiness } from '@domain/businesses/commands'
import { isSameName, NAME_MISMATCH_MESSAGE } from '@domain/businesses/fields'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { SubmitButton } from '@/components/form/SubmitButton'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { useAwaitedSubmit } from '@/components/form/useAwaitedSubmit'
import { useValidatedForm } from '@/components/form/useValidatedForm'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { showSuccess } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'

export function BusinessDeletionScreen({
  navigation,
}: ScreenProps<'BusinessDeletion'>): ReactElement {
  const session = useSession()
  const business = useBusiness()
  const confirmationSchema = z.object({
    name: z.string().refine((name) => isSameName(name, business.name), NAME_MISMATCH_MESSAGE),
  })
  const form = useValidatedForm(confirmationSchema, { name: '' })
  const submission = useAwaitedSubmit(form, async (confirmation) => {
    await session.executeCommand(business.id, deleteBusiness, confirmation)
    showSuccess(`${business.name} has been deleted`)
  })

  return (
    <Screen title="Delete business" subtitle={business.name}>
      <ScrollContent>
        <Banner tone="red" icon="warning" message="This cannot be undone." />
        <Text color="secondary">
          Every member, order, cart, invoice, ticket, email, chat, task, event, deal and file is
          deleted. Your whole team loses access at once, and all connections stop.
        </Text>
        <Button
          variant="secondary"
          icon="download-outline"
          label="Export your data first"
          onPress={() => navigation.navigate('DataExport')}
        />
        <Text>To confirm, type “{business.name}”.</Text>
        <TextField
          {...INPUT_PRESETS.verbatim}
          control={form.control}
          name="name"
          label="Business name"
        />
        <SubmitButton variant="destructive" label="Delete this business" submission={submission} />
      </ScrollContent>
    </Screen>
  )
}
