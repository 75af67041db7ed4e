import type { Role } from '@domain/core/tenancy/permissions'
import type { BadgeProps } from '@/components/Badge'

export const ROLE_BADGES: Record<Role, BadgeProps> = {
  owner: { label: 'Owner', tone: 'purple' },
  agent: { label: 'Agent', tone: 'neutral' },
}
