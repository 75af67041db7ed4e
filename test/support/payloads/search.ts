export const FIELDS_BY_TYPE = { searchMessages: { collectionName: 'tickets' } }
