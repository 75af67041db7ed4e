import type { Firestore } from 'firebase-admin/firestore'
import type { Business } from '@domain/core/tenancy/business'
import type { Membership } from '@domain/core/tenancy/membership'

export interface ToolContext {
  firestore: Firestore
  business: Business
  /** The caller's membership. */
  membership: Membership
}

/** What a tool has read: the `data` of its prompt, and how the stored run names its source. */
export interface ToolInput {
  inputRef: string
  inputTitle: string
  data: object
}
