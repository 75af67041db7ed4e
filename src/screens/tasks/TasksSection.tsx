import { useCallback, useState, type ReactElement } from 'react'
import type { Task } from '@domain/tasks/records'
import type { EmptyStateProps } from '@/components/EmptyState'
import { FilterChips } from '@/components/FilterChips'
import { IconButton } from '@/components/IconButton'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import { listOptions } from '@/components/options'
import { RecordList } from '@/components/RecordList'
import { SearchBar } from '@/components/SearchBar'
import { Text } from '@/components/Text'
import { useStaffNames } from '@/components/useStaffNames'
import type { SectionProps } from '@/navigation/area'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useToday } from '@/store/hooks/useBusiness'
import { DEFAULT_TASK_FILTER, taskFilterSchema } from './taskFilters'
import { getTaskGroup, TASK_GROUPS, type TaskGroup } from './taskGroups'
import { TASK_FILTER_LABELS, TASK_GROUP_LABELS } from './taskLabels'
import { TaskRow } from './TaskRow'
import { useTaskList } from './useTaskList'

interface GroupHeading {
  id: string
  group: TaskGroup
}

const FILTER_OPTIONS = listOptions(taskFilterSchema.options, TASK_FILTER_LABELS)
const GROUP_HEADINGS: GroupHeading[] = TASK_GROUPS.map((group) => ({ id: `group/${group}`, group }))

function insertGroupHeadings(tasks: Task[], today: string): (Task | GroupHeading)[] {
  return GROUP_HEADINGS.flatMap((heading) => {
    const groupTasks = tasks.filter((task) => getTaskGroup(task, today) === heading.group)
    return groupTasks.length === 0 ? [] : [heading, ...groupTasks]
  })
}

function renderGroupHeading({ group }: GroupHeading): ReactElement {
  const { label, color } = TASK_GROUP_LABELS[group]
  return (
    <Text role="heading" variant="overline" color={color}>
      {label}
    </Text>
  )
}

export function TasksSection({ initialFilter }: SectionProps): ReactElement {
  const navigation = useAppNavigation()
  const today = useToday()
  const getStaffName = useStaffNames()
  const [filter, setFilter] = useState(
    taskFilterSchema.safeParse(initialFilter).data ?? DEFAULT_TASK_FILTER,
  )
  const [searchText, setSearchText] = useState('')
  const list = useTaskList(filter, searchText, today)

  const renderRow = useCallback(
    (item: Task | GroupHeading) => {
      if ('group' in item) return renderGroupHeading(item)
      const assigneeName = filter === 'mine' ? undefined : getStaffName(item.assigneeId)
      return <TaskRow task={item} today={today} assigneeName={assigneeName} />
    },
    [filter, today, getStaffName],
  )

  const openEditor = (): void => navigation.navigate('TaskEditor', {})
  const empty: EmptyStateProps = {
    ...TASK_FILTER_LABELS[filter].empty,
    icon: 'checkmark-done-outline',
    action: { label: 'Add a task', onPress: openEditor },
  }

  return (
    <>
      <SearchBar label="Search tasks" value={searchText} onChange={setSearchText}>
        <IconButton label="New task" icon="add" isFilled onPress={openEditor} />
      </SearchBar>
      <FilterChips options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      <RecordList
        key={filter}
        list={{ ...list, records: insertGroupHeadings(list.records, today) }}
        renderRow={renderRow}
        empty={searchText === '' ? empty : NO_MATCHES}
      />
    </>
  )
}
