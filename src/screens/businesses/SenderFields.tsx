import type { ReactElement } from 'react'
import { Controller, useFieldArray, useFormContext } from 'react-hook-form'
import { MAX_SENDER_ADDRESS_COUNT } from '@domain/businesses/fields'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { IconButton } from '@/components/IconButton'
import { Stack } from '@/components/Stack'
import { SwitchRow } from '@/components/SwitchRow'
import { Text } from '@/components/Text'
import type { SenderFormValues } from './senderForm'

/** The fields of `senderFormSchema`, in the form of the enclosing `FormProvider`. */
export function SenderFields(): ReactElement {
  const { control } = useFormContext<SenderFormValues>()
  const { fields, append, remove } = useFieldArray({ control, name: 'senders' })
  return (
    <Stack>
      <Text color="secondary">
        Your team writes to customers from these addresses. Mail that opens no ticket goes to the
        Inbox.
      </Text>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            {...INPUT_PRESETS.email}
            control={control}
            name={`senders.${index}.address`}
            label={`Sender address ${index + 1}`}
            placeholder="support@yourshop.com"
            trailing={
              fields.length > 1 && (
                <IconButton
                  label={`Remove sender address ${index + 1}`}
                  icon="trash-outline"
                  color="secondary"
                  onPress={() => remove(index)}
                />
              )
            }
          />
          <Controller
            control={control}
            name={`senders.${index}.opensTicket`}
            render={({ field: { value, onChange } }) => (
              <SwitchRow
                label="Mail to this address opens a ticket"
                value={value}
                onChange={onChange}
              />
            )}
          />
        </Card>
      ))}
      {fields.length < MAX_SENDER_ADDRESS_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label="Add another address"
          onPress={() => append({ address: '', opensTicket: false })}
        />
      )}
    </Stack>
  )
}
