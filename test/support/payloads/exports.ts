export const OWNER_TYPES = ['exportRecords']

export const FIELDS_BY_TYPE = { exportRecords: { kind: 'members' } }
