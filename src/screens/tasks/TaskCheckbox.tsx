import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { createEdit } from '@domain/core/commands/expectations'
import { updateTask } from '@domain/tasks/commands'
import type { Task, TaskStatus } from '@domain/tasks/records'
import { Icon } from '@/components/Icon'
import { Touchable } from '@/components/Touchable'
import { useAsyncPress } from '@/components/useAsyncPress'
import { playSelectionHaptic } from '@/services/haptics'
import { showSuccess } from '@/services/notices'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { sizes, spacing } from '@/theme'

interface TaskCheckboxProps {
  task: Task
}

/** Completes or reopens the task with one tap, and offers Undo. */
export function TaskCheckbox({ task }: TaskCheckboxProps): ReactElement {
  const queueCommand = useQueueCommand()
  const isDone = task.status === 'done'

  function setStatus(previousStatus: TaskStatus, status: TaskStatus): Promise<boolean> {
    const edit = createEdit({ status: previousStatus }, { status })
    return queueCommand(updateTask, { taskId: task.id, ...edit })
  }

  const { handlePress } = useAsyncPress(async () => {
    playSelectionHaptic()
    const newStatus = isDone ? 'todo' : 'done'
    if (!(await setStatus(task.status, newStatus))) return
    showSuccess(isDone ? 'Task reopened' : 'Task completed', {
      label: 'Undo',
      onPress: () => void setStatus(newStatus, task.status),
    })
  })

  return (
    <Touchable
      role="checkbox"
      label={`Complete ${task.title}`}
      aria-checked={isDone}
      onPress={handlePress}
      style={styles.checkbox}
    >
      <Icon
        name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        size={sizes.largeIcon}
        color={isDone ? 'green' : 'secondary'}
      />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  checkbox: { paddingLeft: spacing.lg, paddingRight: spacing.md },
})
