import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { z } from 'zod'
import { createPhoneSchema } from '@domain/members/memberFields'
import { Button } from '@/components/Button'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { useValidatedForm } from '@/components/form/useValidatedForm'
import { Sheet, type SheetProps } from '@/components/Sheet'
import { Stack } from '@/components/Stack'
import { useBusiness } from '@/store/hooks/useBusiness'
import { spacing } from '@/theme'

interface PhoneNumberSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** Receives the number in E.164. The sheet closes if it resolves with true. */
  onSubmit: (phone: string) => Promise<boolean>
}

export function PhoneNumberSheet(props: PhoneNumberSheetProps): ReactElement {
  return (
    <Sheet title="Send to another number" isOpen={props.isOpen} onClose={props.onClose}>
      <PhoneNumberForm {...props} />
    </Sheet>
  )
}

function PhoneNumberForm({ onSubmit, onClose }: PhoneNumberSheetProps): ReactElement {
  const phoneSchema = createPhoneSchema(useBusiness().country).pipe(
    z.string('Enter a phone number'),
  )
  const form = useValidatedForm(z.object({ phone: phoneSchema }), { phone: '' })
  const submitPhone = form.handleSubmit(async ({ phone }) => {
    if (await onSubmit(phone)) onClose()
  })
  return (
    <Stack gap="lg" style={styles.form}>
      <TextField
        control={form.control}
        name="phone"
        label="Phone number"
        autoFocus
        {...INPUT_PRESETS.phone}
      />
      <Button label="Send text" onPress={submitPhone} />
    </Stack>
  )
}

const styles = StyleSheet.create({
  form: { padding: spacing.lg },
})
