import type { SAMPLE_CUSTOMERS } from './sampleBusinesses'

export type SampleCustomerKey = keyof typeof SAMPLE_CUSTOMERS

/** The id of the member that the members seeder creates for a sample customer. */
export function getSampleMemberId(businessId: string, customerKey: SampleCustomerKey): string {
  return `${businessId}-member-${customerKey}`
}
