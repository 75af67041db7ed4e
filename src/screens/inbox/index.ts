import type { AppArea } from '../../navigation/area'

export type InboxRoutes = {
  EmailThread: { id: string }
  NewEmail: { to?: string }
}

export const inboxArea: AppArea = {}
