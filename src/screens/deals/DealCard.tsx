import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatMoney } from '@domain/core/values/money'
import { formatDay } from '@domain/core/values/timeFormat'
import type { Deal } from '@domain/deals/records'
import { TouchableCard } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { IconCaption } from '@/components/IconCaption'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness } from '@/store/hooks/useBusiness'
import { spacing } from '@/theme'
import { STAGE_LABELS } from './stageLabels'

const MOVE_ACTION = { name: 'moveTo', label: 'Move to' }

interface DealCardProps {
  deal: Deal
  onOpenMoveMenu: (deal: Deal) => void
}

export function DealCard({ deal, onOpenMoveMenu }: DealCardProps): ReactElement {
  const navigation = useAppNavigation()
  const valueText = formatMoney(deal.value, useBusiness().currency)
  const closeText = deal.expectedClose && formatDay(deal.expectedClose)
  const details = [
    STAGE_LABELS[deal.stage].label,
    valueText,
    deal.customerName,
    closeText && `expected to close ${closeText}`,
  ]
  return (
    <View>
      <TouchableCard
        label={deal.title}
        aria-valuetext={details.filter(Boolean).join(', ')}
        accessibilityActions={[MOVE_ACTION]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === MOVE_ACTION.name) onOpenMoveMenu(deal)
        }}
        onPress={() => navigation.navigate('DealEditor', { id: deal.id })}
        style={styles.card}
      >
        <Text variant="label" numberOfLines={2} style={styles.title}>
          {deal.title}
        </Text>
        {deal.customerName !== '' && <IconCaption icon="person-outline" text={deal.customerName} />}
        <Row isWrapping style={styles.footer}>
          <Text variant="subheading">{valueText}</Text>
          {closeText && <IconCaption icon="flag-outline" text={closeText} />}
        </Row>
      </TouchableCard>
      <View style={styles.menuButton}>
        <IconButton
          label={`Move ${deal.title}`}
          icon="swap-horizontal"
          color="secondary"
          onPress={() => onOpenMoveMenu(deal)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  title: { marginRight: spacing.xxxl },
  footer: { justifyContent: 'space-between', rowGap: spacing.xs },
  menuButton: { position: 'absolute', top: 0, right: 0 },
})
