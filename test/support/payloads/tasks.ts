export const FIELDS_BY_TYPE = { createTask: { status: 'todo' } }
