import type { ReactElement } from 'react'
import { Linking } from 'react-native'
import type { Member } from '../../../domain/members/records'
import { formatPhone } from '../../../domain/values/phone'
import { Avatar } from '../../components/Avatar'
import { Card } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { IconButton } from '../../components/IconButton'
import { Row, Stack } from '../../components/Stack'
import { Text } from '../../components/Text'
import { copyText } from '../../services/clipboard'
import { showWarning } from '../../services/notices'
import { TagBadges } from './TagBadges'

interface MemberProfileCardProps {
  member: Member
}

function startCall(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() => showWarning('The call was not started.'))
}

export function MemberProfileCard({ member }: MemberProfileCardProps): ReactElement {
  const { name, email, phone, tags } = member
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={name} isLarge />
        <Stack gap="xs" isFlexible>
          <Text role="heading" variant="title" selectable>
            {name}
          </Text>
          <TagBadges tags={tags} />
        </Stack>
      </Row>
      <Stack gap="none">
        <Row gap="md">
          <Icon name="at-outline" />
          <Text isFlexible selectable>
            {email}
          </Text>
          <IconButton
            label="Copy email address"
            icon="copy-outline"
            color="blue"
            onPress={() => copyText(email)}
          />
        </Row>
        {phone !== null && (
          <Row gap="md">
            <Icon name="phone-portrait-outline" />
            <Text isFlexible selectable>
              {formatPhone(phone)}
            </Text>
            <IconButton
              label="Call"
              icon="call-outline"
              color="blue"
              onPress={() => startCall(phone)}
            />
          </Row>
        )}
      </Stack>
    </Card>
  )
}
