export const OWNER_TYPES = ['importOrders']

export const FIELDS_BY_TYPE = { importOrders: { rows: [], isPreview: true } }
