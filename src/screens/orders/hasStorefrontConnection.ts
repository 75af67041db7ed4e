import type { Business } from '@domain/core/tenancy/business'
import { storefrontKindSchema } from '@domain/orders/records'

export function hasStorefrontConnection({ connectedKinds }: Business): boolean {
  return storefrontKindSchema.options.some((kind) => connectedKinds.includes(kind))
}
