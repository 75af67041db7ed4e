import { savedRepliesQuery } from '@domain/savedReplies/queries'
import type { AppArea } from '@/navigation/area'
import { SavedRepliesScreen } from './SavedRepliesScreen'
import { SavedReplyEditorScreen } from './SavedReplyEditorScreen'

export type SavedRepliesRoutes = {
  SavedReplies: undefined
  SavedReplyEditor: { id?: string }
}

export const savedRepliesArea: AppArea = {
  screens: { SavedReplies: SavedRepliesScreen },
  modals: { SavedReplyEditor: SavedReplyEditorScreen },
  listPrefetchQueries: ({ business }) => [savedRepliesQuery({ businessId: business.id })],
}
