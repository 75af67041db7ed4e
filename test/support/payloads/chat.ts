export const RECORD_ID_FIELDS = ['newMessageId']
