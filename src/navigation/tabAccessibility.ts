/** A badge is not announced, so its count goes into the label of its tab or pill. */
export function appendUnreadCount(label: string, unreadCount: number): string {
  return unreadCount > 0 ? `${label}, ${unreadCount} unread` : label
}
