export const OWNER_TYPES = ['removeConnection', 'saveConnection', 'testConnection']
