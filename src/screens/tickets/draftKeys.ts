export const TICKET_DRAFT_KINDS = ['reply', 'note', 'subject'] as const

export function getTicketDraftKey(
  ticketId: string,
  kind: (typeof TICKET_DRAFT_KINDS)[number],
): string {
  return `ticket/${ticketId}/${kind}`
}
