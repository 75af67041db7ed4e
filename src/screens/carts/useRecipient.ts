import type { Cart } from '@domain/carts/records'
import { memberCollection } from '@domain/members/records'
import { useRecord } from '@/store/hooks/useRecord'

/** Where a recovery mail goes: to the member's current address, or else to the cart's own. */
export function useRecipient(cart: Cart): string | undefined {
  return useRecord(memberCollection, cart.memberId).record?.email ?? cart.email ?? undefined
}
