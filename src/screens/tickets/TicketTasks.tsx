import { useState, type ReactElement } from 'react'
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

/** The ticket's newest unfinished task, and the others on request. */
export function TicketTasks({ ticketId }: TicketTasksProps): ReactElement {
  const { id: businessId, timeZone } = useBusiness()
  const today = getDay(useNow(), timeZone)
  const [isExpanded, setIsExpanded] = useState(false)
  const getStaffName = useStaffNames()
  const tasks = useRecordList(
    linkedTasksQuery({ businessId, link: { kind: 'ticket', id: ticketId } }),
  )
  const shownTasks = isExpanded
    ? tasks.records
    : tasks.records.filter(({ status }) => status !== 'done').slice(0, 1)

  function showMoreTasks(): void {
    setIsExpanded(true)
    tasks.loadMore()
  }

  return (
    <>
      {shownTasks.map((task) => (
        <TaskRow
          key={task.id}
          task={task}
          today={today}
          assigneeName={getStaffName(task.assigneeId)}
        />
      ))}
      {(tasks.hasMore || shownTasks.length < tasks.records.length) && (
        <Button variant="plain" label="Show all tasks" onPress={showMoreTasks} />
      )}
    </>
  )
}
