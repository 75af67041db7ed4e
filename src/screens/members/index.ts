import type { AppArea } from '../../navigation/area'

export type MembersRoutes = {
  MemberDetail: { id: string }
  MemberEditor: { id?: string }
}

export const membersArea: AppArea = {}
