export const OWNER_TYPES = ['updateAwaySettings']
