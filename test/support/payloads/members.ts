export const OWNER_TYPES = [
  'deleteMember',
  'eraseMember',
  'exportPersonalData',
  'importMembers',
  'mergeMembers',
]

export const RECORD_ID_FIELDS = ['targetMemberId']
