import { useStaff } from '../../store/hooks/useBusiness'

export function useAssigneeName(assigneeId: string | null): string {
  const assignee = useStaff().find(({ userId }) => userId === assigneeId)
  return assignee?.displayName ?? 'Unassigned'
}
