import { NEVER_ACTIVE_AT } from '@domain/members/hiddenMembers'

const FIRST_NAMES = ['John', 'Maria', 'Chloé', 'Jonas', 'Priya', 'Søren', 'Yuki', 'Amara', 'Daniel']
const LAST_NAMES = ['Smith', 'García', 'Lefèvre', 'Müller', 'Raman', 'Holm', 'Tanaka', 'Okafor']
const TAG_LISTS = [[], ['Newsletter'], ['VIP', 'Newsletter'], [], ['Wholesale']]

/** Members for `insertStoredRecords`, oldest first. They have no entry in the email index. */
export function buildMembers(business, memberCount) {
  return Array.from({ length: memberCount }, (_, index) => ({
    id: `${business.id}-member-${index}`,
    businessId: business.id,
    name: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
    email: `customer-${index}@example.com`,
    phone: `+1202${5_000_000 + index}`,
    otherEmails: [],
    tags: TAG_LISTS[index % TAG_LISTS.length],
    createdAt: index,
    lastActiveAt: NEVER_ACTIVE_AT + index,
  }))
}

/** Timeline entries for `insertStoredRecords`, oldest first. */
export function buildActivities(member, activityCount) {
  return Array.from({ length: activityCount }, (_, index) => ({
    id: `${member.id}-activity-${index}`,
    businessId: member.businessId,
    memberId: member.id,
    kind: 'order',
    refId: `order-${index}`,
    summary: `Activity ${index}`,
    at: index,
  }))
}
