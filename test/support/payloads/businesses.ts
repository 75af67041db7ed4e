export const OWNER_TYPES = [
  'deleteBusiness',
  'inviteStaff',
  'removeStaff',
  'renewInvite',
  'revokeInvite',
  'setSenderAddresses',
  'transferOwnership',
  'updateBusiness',
]
