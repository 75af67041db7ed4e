import type { ReactElement } from 'react'
import { Avatar } from '../../components/Avatar'
import { TouchableCard } from '../../components/Card'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useBusinesses } from '../../store/hooks/useBusinesses'
import { useSession } from '../../store/hooks/useSession'

export function BusinessPickerScreen(): ReactElement {
  const session = useSession()
  const { businesses } = useBusinesses()
  return (
    <Screen title="Your businesses">
      <ScrollContent>
        {businesses.map(({ business }) => (
          <TouchableCard
            key={business.id}
            label={business.name}
            onPress={() => session.selectBusiness(business.id)}
          >
            <Row gap="md">
              <Avatar name={business.name} isLarge />
              <Text variant="subheading">{business.name}</Text>
            </Row>
          </TouchableCard>
        ))}
      </ScrollContent>
    </Screen>
  )
}
