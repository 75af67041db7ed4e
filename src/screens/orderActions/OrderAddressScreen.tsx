import { useMemo, type ReactElement, type ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { z } from 'zod'
import { hasSmtpConnection } from '@domain/mail/outgoingMail'
import {
  addressFieldsSchema,
  addressLinesSchema,
  getAddressText,
  updateOrderAddress,
} from '@domain/orderActions/addressCommand'
import { getIntendedOrder } from '@domain/orderActions/orderState'
import { postalAddressSchema, type PostalAddress } from '@domain/orders/postalAddress'
import { EditorScreen } from '@/components/EditorScreen'
import { SelectField } from '@/components/form/SelectField'
import { TextField } from '@/components/form/TextField'
import { useDraftForm, type DraftForm } from '@/components/form/useDraftForm'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { listCountryOptions } from '@/screens/businesses/regionOptions'
import { createId } from '@/services/createId'
import { useBusiness } from '@/store/hooks/useBusiness'
import { OrderLoader, type OrderProps } from './OrderLoader'
import { getShopName } from './storefronts'

const fieldsFormSchema = z.object({ address: addressFieldsSchema, expectedAddress: z.string() })

const linesFormSchema = z.object({
  address: z.string().transform((text, context) => {
    const { data, error } = addressLinesSchema.safeParse(text.split('\n'))
    for (const { message } of error?.issues ?? []) context.addIssue(message)
    return data ?? z.NEVER
  }),
  expectedAddress: z.string(),
})

const TEXT_FIELDS = [
  ['firstName', 'First name'],
  ['lastName', 'Last name'],
  ['company', 'Company'],
  ['line1', 'Street and number'],
  ['line2', 'Flat, floor or building'],
  ['postalCode', 'Postcode'],
  ['city', 'Town or city'],
  ['region', 'State or county'],
] as const

export function OrderAddressScreen({ route }: ScreenProps<'OrderAddress'>): ReactElement {
  return <OrderLoader orderId={route.params.orderId} component={AddressForm} />
}

function AddressForm({ order }: OrderProps): ReactElement {
  return order.source === 'woocommerce' ? <FieldsForm order={order} /> : <LinesForm order={order} />
}

function FieldsForm({ order }: OrderProps): ReactElement {
  const address = getIntendedOrder(order).shippingAddressFields ?? postalAddressSchema.parse({})
  const values = { address, expectedAddress: getAddressText(order) }
  const draft = useDraftForm(`orderAddress/${order.id}`, fieldsFormSchema, values)
  const countryOptions = useMemo(() => listCountryOptions(address.country), [address.country])
  const { control } = draft.form
  return (
    <AddressEditor order={order} draft={draft}>
      {TEXT_FIELDS.map(([name, label]) => (
        <TextField
          key={name}
          control={control}
          name={`address.${name}`}
          label={label}
          autoCorrect={false}
        />
      ))}
      <SelectField
        control={control}
        name="address.country"
        label="Country"
        options={countryOptions}
      />
    </AddressEditor>
  )
}

function LinesForm({ order }: OrderProps): ReactElement {
  const address = getIntendedOrder(order).shippingAddress.join('\n')
  const values = { address, expectedAddress: getAddressText(order) }
  const draft = useDraftForm(`orderAddress/${order.id}`, linesFormSchema, values)
  return (
    <AddressEditor order={order} draft={draft}>
      <TextField
        control={draft.form.control}
        name="address"
        label="Delivery address"
        hint="As on the parcel, starting with the name."
        autoCorrect={false}
        multiline
        autoFocus
      />
    </AddressEditor>
  )
}

interface AddressEditorProps<Values extends FieldValues, Address> extends OrderProps {
  draft: DraftForm<Values, { address: Address; expectedAddress: string }>
  children: ReactNode
}

function AddressEditor<Values extends FieldValues, Address extends string[] | PostalAddress>({
  order,
  draft,
  children,
}: AddressEditorProps<Values, Address>): ReactElement {
  const navigation = useAppNavigation()
  const isMailed = hasSmtpConnection(useBusiness()) && order.customerEmail !== null

  const saveAddress = draft.form.handleSubmit(async (values) => {
    if (draft.hasDraft()) {
      await draft.submitCommand(updateOrderAddress, {
        ...values,
        orderId: order.id,
        actionId: createId(),
      })
    }
    navigation.goBack()
  })

  return (
    <EditorScreen title={`Address for ${order.reference}`} draft={draft} onSubmit={saveAddress}>
      <Text color="secondary">
        {isMailed
          ? `Once ${getShopName(order)} has the new address, a confirmation goes to ${order.customerEmail}.`
          : 'Tilldesk cannot email this customer, so confirm the change with them yourself.'}
      </Text>
      {children}
    </EditorScreen>
  )
}
