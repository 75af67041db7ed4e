import type { ReactElement } from 'react'
import { getDay } from '@domain/core/values/time'
import { linkedTasksQuery } from '@domain/tasks/queries'
import { Button } from '@/components/Button'
import { useStaffNames } from '@/components/useStaffNames'
import { TaskRow } from '@/screens/tasks/TaskRow'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useNow } from '@/store/hooks/useNow'
import { useRecordList } from '@/store/hooks/useRecordList'

interface TicketTasksProps {
  ticketId: string
}

/** The tasks that were made from the ticket. It renders nothing without one. */
export function TicketTasks({ ticketId }: TicketTasksProps): ReactElement {
  const { id: businessId, timeZone } = useBusiness()
  const today = getDay(useNow(), timeZone)
  const getStaffName = useStaffNames()
  const tasks = useRecordList(
    linkedTasksQuery({ businessId, link: { kind: 'ticket', id: ticketId } }),
  )
  return (
    <>
      {tasks.records.map((task) => (
        <TaskRow
          key={task.id}
          task={task}
          today={today}
          assigneeName={getStaffName(task.assigneeId)}
        />
      ))}
      {tasks.hasMore && <Button variant="plain" label="More tasks" onPress={tasks.loadMore} />}
    </>
  )
}
