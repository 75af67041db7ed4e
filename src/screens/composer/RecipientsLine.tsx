import type { ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { TICKET_STATUS_LABELS } from '@domain/tickets/labels'
import { Badge } from '@/components/Badge'
import { Icon } from '@/components/Icon'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { sizes } from '@/theme'
import type { ComposerOutput, ComposerValues } from './composerForm'
import { useTypedRecipients } from './useTypedRecipients'

interface RecipientsLineProps {
  control: Control<ComposerValues, unknown, ComposerOutput>
  isExpanded: boolean
  onPress: () => void
}

/** Says who gets the reply, and opens its address fields. */
export function RecipientsLine({
  control,
  isExpanded,
  onPress,
}: RecipientsLineProps): ReactElement {
  const status = useWatch({ control, name: 'status' })
  const { to, cc, bcc } = useTypedRecipients(control)
  const addresses = [...to, ...cc, ...bcc]
  const [firstAddress, ...otherAddresses] = addresses
  return (
    <Touchable
      label="Recipients"
      aria-valuetext={addresses.join(', ')}
      aria-expanded={isExpanded}
      onPress={onPress}
    >
      <Row>
        <Text color="secondary">To</Text>
        <Row gap="xs" isFlexible>
          <Text color={firstAddress ? 'primary' : 'amber'} numberOfLines={1}>
            {firstAddress ?? 'Add a recipient'}
          </Text>
          {otherAddresses.length > 0 && <Badge label={`+${otherAddresses.length}`} tone="blue" />}
        </Row>
        {status && (
          <Text variant="caption" color="secondary">
            Then {TICKET_STATUS_LABELS[status]}
          </Text>
        )}
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={sizes.smallIcon} />
      </Row>
    </Touchable>
  )
}
