import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { TouchableCard } from '@/components/Card'
import { IconTile } from '@/components/IconTile'
import { MetricGrid } from '@/components/MetricCard'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { RECORD_KINDS } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { spacing } from '@/theme'

const QUICK_ACTIONS = [
  { label: 'New invoice', kind: 'invoice', routeName: 'InvoiceEditor' },
  { label: 'New ticket', kind: 'ticket', routeName: 'NewTicket' },
  { label: 'New task', kind: 'task', routeName: 'TaskEditor' },
  { label: 'New member', kind: 'member', routeName: 'MemberEditor' },
] as const

export function QuickActions(): ReactElement {
  const navigation = useAppNavigation()
  return (
    <MetricGrid>
      {QUICK_ACTIONS.map(({ label, kind, routeName }) => (
        <TouchableCard
          key={kind}
          label={label}
          onPress={() => navigation.navigate(routeName, {})}
          style={styles.action}
        >
          <Row>
            <IconTile {...RECORD_KINDS[kind]} />
            <Text variant="label" isFlexible>
              {label}
            </Text>
          </Row>
        </TouchableCard>
      ))}
    </MetricGrid>
  )
}

const styles = StyleSheet.create({
  action: { flexBasis: '40%', flexGrow: 1, padding: spacing.md },
})
