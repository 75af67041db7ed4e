import type { Business } from '../businesses/records'
import { storefrontKindSchema } from './records'

export function hasStorefrontConnection({ connectedKinds }: Business): boolean {
  return storefrontKindSchema.options.some((kind) => connectedKinds.includes(kind))
}
