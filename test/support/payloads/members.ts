export const OWNER_TYPES = ['deleteMember', 'importMembers']
