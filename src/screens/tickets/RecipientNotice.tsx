import type { ReactElement } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { correctAddresses } from '@domain/tickets/customerAddress'
import type { Ticket } from '@domain/tickets/records'
import { Banner } from '@/components/Banner'
import type { ComposerOutput, ComposerValues } from '@/screens/composer/composerForm'
import { useTypedRecipients } from '@/screens/composer/useTypedRecipients'
import { useCustomerEmail } from '@/screens/mail/useCurrentRecipients'

interface RecipientNoticeProps {
  ticket: Ticket
  form: UseFormReturn<ComposerValues, unknown, ComposerOutput>
  onAddressCustomer: () => void
}

/** Says so when the reply would not reach the ticket's customer. */
export function RecipientNotice({
  ticket,
  form,
  onAddressCustomer,
}: RecipientNoticeProps): ReactElement | null {
  const customerEmail = useCustomerEmail(ticket)
  const { to, cc } = useTypedRecipients(form.control)
  const recipients = [...to, ...cc]
  if (customerEmail === null || recipients.includes(customerEmail)) return null

  if (!correctAddresses(recipients, ticket, customerEmail).includes(customerEmail)) {
    const action = { label: 'Write to them', onPress: onAddressCustomer }
    return <Banner tone="amber" message="The customer does not get this." action={action} />
  }

  function correctRecipients(): void {
    form.setValue('to', correctAddresses(to, ticket, customerEmail).join(', '))
    form.setValue('cc', correctAddresses(cc, ticket, customerEmail).join(', '))
  }

  return (
    <Banner
      tone="amber"
      message={`The customer’s address is now ${customerEmail}.`}
      action={{ label: 'Use it', onPress: correctRecipients }}
    />
  )
}
