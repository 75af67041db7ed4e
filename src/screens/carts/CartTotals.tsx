import type { ReactElement } from 'react'
import { createCartsQuery, type CartFilter } from '@domain/carts/cartFilters'
import { MetricCard, MetricGrid } from '@/components/MetricCard'
import { createMoneyFigure, getFigurePlaceholder } from '@/components/metricFigures'
import { useAggregate } from '@/store/hooks/useAggregate'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useNow } from '@/store/hooks/useNow'
import { useIsOnline } from '@/store/hooks/useSession'

interface CartTotalsProps {
  onSelect: (filter: CartFilter) => void
}

export function CartTotals({ onSelect }: CartTotalsProps): ReactElement {
  const { id: businessId, currency } = useBusiness()
  const isOnline = useIsOnline()
  const now = useNow()
  const active = useAggregate(createCartsQuery(businessId, 'active', now))
  const recovered = useAggregate(createCartsQuery(businessId, 'recovered', now))
  return (
    <MetricGrid>
      <MetricCard
        label="Active carts"
        icon="cart-outline"
        tone="amber"
        figure={createMoneyFigure(active.aggregate, currency, 'cart')}
        placeholder={getFigurePlaceholder(isOnline, active.hasError)}
        onPress={() => onSelect('active')}
      />
      <MetricCard
        label="Value recovered"
        icon="refresh-outline"
        tone="green"
        figure={createMoneyFigure(recovered.aggregate, currency, 'cart')}
        placeholder={getFigurePlaceholder(isOnline, recovered.hasError)}
        onPress={() => onSelect('recovered')}
      />
    </MetricGrid>
  )
}
