import type { ItemLink } from '@domain/core/records/recordLink'
import { membershipCollection } from '@domain/core/tenancy/membership'
import { showError, showWarning } from '@/services/notices'
import { ACCOUNT_SCOPE } from '@/store/records/cachedCollection'
import { selectPage } from '@/store/records/selectRecords'
import type { Session } from '@/store/session/Session'
import { createMembershipsQuery } from '@/store/session/watchMemberships'
import { listItemRoutes } from './links'

/** Switches to the business and opens the item. It shows a failure, and never rejects. */
export async function openItem(
  session: Session,
  businessId: string,
  link: ItemLink,
): Promise<void> {
  const query = createMembershipsQuery(session.userId)
  const hasAccess = (): boolean =>
    selectPage(session.getView(ACCOUNT_SCOPE, membershipCollection), query).records.some(
      (membership) => membership.businessId === businessId,
    )
  try {
    if (!hasAccess()) await session.refreshList(query)
    if (hasAccess()) session.selectBusiness(businessId, listItemRoutes(link))
    else showWarning('You no longer have access to that business.')
  } catch (error) {
    showError(error)
  }
}
