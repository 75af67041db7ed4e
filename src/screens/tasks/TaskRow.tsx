import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { Task } from '@domain/tasks/records'
import { Badge } from '@/components/Badge'
import { Card } from '@/components/Card'
import { IconCaption } from '@/components/IconCaption'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { RECORD_KINDS } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { spacing } from '@/theme'
import { TaskCheckbox } from './TaskCheckbox'
import { getTaskGroup } from './taskGroups'
import { formatDueDate, TASK_GROUP_LABELS, TASK_STATUS_BADGES } from './taskLabels'

interface TaskRowProps {
  task: Task
  today: string
  /** Undefined in a list of one person's tasks. */
  assigneeName: string | undefined
}

export function TaskRow({ task, today, assigneeName }: TaskRowProps): ReactElement {
  const navigation = useAppNavigation()
  const isDone = task.status === 'done'
  const statusBadge = TASK_STATUS_BADGES[task.status]
  const dueText = task.dueDate && formatDueDate(task.dueDate, today)
  const dueColor = TASK_GROUP_LABELS[getTaskGroup(task, today)].color
  const hasDetails = task.status === 'doing' || Boolean(dueText ?? assigneeName ?? task.link)
  return (
    <Card style={styles.card}>
      <TaskCheckbox task={task} />
      <Touchable
        label={task.title}
        aria-valuetext={[statusBadge.label, dueText, assigneeName].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('TaskEditor', { id: task.id })}
        style={styles.body}
      >
        <Text
          variant="subheading"
          color={isDone ? 'secondary' : 'primary'}
          numberOfLines={2}
          style={isDone && styles.completedTitle}
        >
          {task.title}
        </Text>
        {hasDetails && (
          <Row gap="md" isWrapping style={styles.details}>
            {task.status === 'doing' && <Badge {...statusBadge} />}
            {dueText && <IconCaption icon="calendar-outline" text={dueText} color={dueColor} />}
            {assigneeName && <IconCaption icon="person-outline" text={assigneeName} />}
            {task.link && <IconCaption icon="link" text={RECORD_KINDS[task.link.kind].label} />}
          </Row>
        )}
      </Touchable>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  body: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md, paddingRight: spacing.lg },
  completedTitle: { textDecorationLine: 'line-through' },
  details: { rowGap: spacing.xs },
})
