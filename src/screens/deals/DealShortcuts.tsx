import type { ReactElement } from 'react'
import type { Deal } from '@domain/deals/records'
import { IconTile } from '@/components/IconTile'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { CustomerItem } from '@/screens/members/CustomerItem'

interface DealShortcutsProps {
  deal: Deal
}

export function DealShortcuts({ deal }: DealShortcutsProps): ReactElement {
  const navigation = useAppNavigation()

  function openTaskEditor(): void {
    navigation.navigate('TaskEditor', {
      title: `Follow up: ${deal.title}`,
      link: { kind: 'deal', id: deal.id },
    })
  }

  return (
    <ListGroup>
      {deal.customerName !== '' && <CustomerItem record={deal} />}
      <ListItem
        title="Add a task"
        subtitle="Plan the next step for this deal"
        leading={<IconTile icon="checkbox-outline" tone="blue" />}
        onPress={openTaskEditor}
      />
    </ListGroup>
  )
}
