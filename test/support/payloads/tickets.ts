export const RECORD_ID_FIELDS = ['blockedSenderId', 'targetTicketId', 'ticketIds']

export const OWNER_TYPES = ['updateSignature']
