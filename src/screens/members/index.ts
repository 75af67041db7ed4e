import { membersQuery } from '@domain/members/queries'
import type { AppArea } from '@/navigation/area'
import { MemberDetailScreen } from './MemberDetailScreen'
import { MemberEditorScreen } from './MemberEditorScreen'
import { MemberMergeScreen } from './MemberMergeScreen'
import { MembersScreen } from './MembersScreen'

export type MembersRoutes = {
  MemberDetail: { id: string }
  MemberMerge: { id: string }
  /** `searchText` fills in the name, address or phone number of a new member. */
  MemberEditor: { id?: string; searchText?: string }
}

export const membersArea: AppArea = {
  sections: [{ id: 'members', label: 'Members', icon: 'people-outline', component: MembersScreen }],
  screens: { MemberDetail: MemberDetailScreen, MemberMerge: MemberMergeScreen },
  modals: { MemberEditor: MemberEditorScreen },
  listPrefetchQueries: ({ business }) => [membersQuery({ businessId: business.id })],
}
