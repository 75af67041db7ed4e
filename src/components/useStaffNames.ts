import { useCallback } from 'react'
import { useStaff } from '@/store/hooks/useBusiness'

export const FORMER_STAFF_NAME = 'Former staff member'

/** Returns a function that names the staff member with `userId`. Null gives "Unassigned". */
export function useStaffNames(): (userId: string | null) => string {
  const staff = useStaff()
  return useCallback(
    (userId) => {
      if (userId === null) return 'Unassigned'
      const membership = staff.find((candidate) => candidate.userId === userId)
      return membership?.displayName ?? FORMER_STAFF_NAME
    },
    [staff],
  )
}
