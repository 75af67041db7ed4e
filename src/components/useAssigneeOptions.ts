import { useStaff } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import type { Option } from './options'

/** "Unassigned" (null) and each staff member's user id, for a `SelectField` or `OptionSheet`. */
export function useAssigneeOptions(): Option<string | null>[] {
  const currentUserId = useSession().userId
  const staffOptions = useStaff().map(({ userId, displayName, email }) => ({
    value: userId,
    label: displayName,
    description: userId === currentUserId ? 'You' : email,
  }))
  return [{ value: null, label: 'Unassigned' }, ...staffOptions]
}
