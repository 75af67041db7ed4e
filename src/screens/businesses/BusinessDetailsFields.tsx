import { useState, type ReactElement } from 'react'
import { useFormContext } from 'react-hook-form'
import type { BusinessDetails } from '@domain/businesses/fields'
import type { Business } from '@domain/core/tenancy/business'
import { Field } from '@/components/form/Field'
import { SelectField } from '@/components/form/SelectField'
import { TextField } from '@/components/form/TextField'
import { Icon } from '@/components/Icon'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { sizes } from '@/theme'
import { listCountryOptions, listCurrencyOptions, listTimeZoneOptions } from './regionOptions'

interface BusinessDetailsFieldsProps {
  /** Undefined for a new business. */
  business?: Business
}

/** The fields of `businessDetailsSchema`, in the form of the enclosing `FormProvider`. */
export function BusinessDetailsFields({ business }: BusinessDetailsFieldsProps): ReactElement {
  const { control, getValues } = useFormContext<BusinessDetails>()
  const [options] = useState(() => ({
    currencies: listCurrencyOptions(getValues('currency')),
    timeZones: listTimeZoneOptions(getValues('timeZone')),
    countries: listCountryOptions(getValues('country')),
  }))
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Business name"
        autoCapitalize="words"
        autoFocus={!business}
      />
      {business?.isCurrencyLocked ? (
        <Field label="Currency" hint="Locked, because there are amounts on record.">
          <Row>
            <Icon name="lock-closed" size={sizes.smallIcon} />
            <Text variant="paragraph">
              {options.currencies.find(({ value }) => value === business.currency)?.label}
            </Text>
          </Row>
        </Field>
      ) : (
        <SelectField
          control={control}
          name="currency"
          label="Currency"
          hint="It locks with your first order, cart, invoice or deal."
          options={options.currencies}
        />
      )}
      <SelectField
        control={control}
        name="timeZone"
        label="Time zone"
        hint={
          business
            ? 'A change applies to orders from now on.'
            : 'Decides when a day starts for figures and due dates.'
        }
        options={options.timeZones}
      />
      <SelectField
        control={control}
        name="country"
        label="Country"
        hint="For phone numbers typed without a country code."
        options={options.countries}
      />
    </>
  )
}
