import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { formatAge, formatDate } from '@domain/core/values/timeFormat'
import { memberInvoicesQuery } from '@domain/invoices/queries'
import { ISSUED_STATUSES } from '@domain/invoices/status'
import { hasBeenActive, isMemberHidden } from '@domain/members/hiddenMembers'
import type { Member } from '@domain/members/records'
import { memberOrdersQuery } from '@domain/orders/queries'
import { Card } from '@/components/Card'
import { DetailRow } from '@/components/DetailRow'
import { useAggregate } from '@/store/hooks/useAggregate'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useNow } from '@/store/hooks/useNow'
import { useIsOnline } from '@/store/hooks/useSession'

interface MemberFiguresProps {
  member: Member
}

export function MemberFigures({ member }: MemberFiguresProps): ReactElement {
  const { id: memberId, businessId } = member
  const { currency, timeZone } = useBusiness()
  const now = useNow()
  const isOnline = useIsOnline()
  const { aggregate: orders, hasError } = useAggregate(memberOrdersQuery({ businessId, memberId }))
  const { aggregate: invoicePayments } = useAggregate(
    memberInvoicesQuery({ businessId, memberId, status: ISSUED_STATUSES }),
  )
  const inactivityText = isMemberHidden(member) ? 'Has only sent spam' : 'Not yet'
  const placeholderText = isOnline && !hasError ? 'Loading…' : 'Not available'
  return (
    <Card>
      <DetailRow
        label="Total spent"
        value={orders ? formatMoney(orders.sum, currency) : placeholderText}
        isEmphasized
      />
      <DetailRow label="Orders" value={orders ? orders.count.toLocaleString() : placeholderText} />
      {invoicePayments && invoicePayments.sum > 0 && (
        <DetailRow label="Paid by invoice" value={formatMoney(invoicePayments.sum, currency)} />
      )}
      <DetailRow
        label="Last active"
        value={hasBeenActive(member) ? formatAge(member.lastActiveAt, now) : inactivityText}
      />
      <DetailRow label="Added" value={formatDate(member.createdAt, timeZone)} />
    </Card>
  )
}
