import type { DevUser } from '../client/users'
import type { SampleProfile } from './sampleBusinesses'

export interface SampleBusiness extends SampleProfile {
  owner: DevUser
  agent: DevUser
}

/**
 * Each file in `seeders/` exports one as `seed`. They run in the order of their file names, and
 * create records through the real commands and webhooks.
 */
export type Seeder = (business: SampleBusiness) => Promise<void>
