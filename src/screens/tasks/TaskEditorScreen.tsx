import type { ReactElement } from 'react'
import { createEdit } from '@domain/core/commands/expectations'
import type { RecordLink } from '@domain/core/records/recordLink'
import { MAX_SUBJECT_LENGTH, truncateText } from '@domain/core/values/text'
import { createTask, deleteTask, taskFieldsSchema, updateTask } from '@domain/tasks/commands'
import { taskCollection, type Task } from '@domain/tasks/records'
import { DeleteRecordButton } from '@/components/DeleteRecordButton'
import { EditorScreen } from '@/components/EditorScreen'
import { ChipsField } from '@/components/form/ChipsField'
import { DayField, type DayPreset } from '@/components/form/DayField'
import { SelectField } from '@/components/form/SelectField'
import { TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { WRAPPING_LINE } from '@/components/form/wrappingLine'
import { ListGroup } from '@/components/ListGroup'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { useAssigneeOptions } from '@/components/useAssigneeOptions'
import { FORMER_STAFF_NAME } from '@/components/useStaffNames'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useQueueItem } from '@/screens/needsMe/useQueueItem'
import { createId } from '@/services/createId'
import { showSuccess } from '@/services/notices'
import { useEditedRecord } from '@/store/hooks/useEditedRecord'
import { useSession } from '@/store/hooks/useSession'
import { LinkedRecordItem } from './LinkedRecordItem'
import { TASK_STATUS_OPTIONS } from './taskLabels'

const DUE_DATE_PRESETS: DayPreset[] = [
  { label: 'Today', daysFromToday: 0 },
  { label: 'Tomorrow', daysFromToday: 1 },
  { label: 'In a week', daysFromToday: 7 },
]

/** A new task has one draft for each record from which it can be made. */
function getDraftKey(taskId: string | undefined, link: RecordLink | undefined): string {
  if (taskId) return `task/${taskId}`
  return link ? `task/new/${link.kind}/${link.id}` : 'task/new'
}

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactElement {
  const { id, title = '', link } = route.params
  const draftKey = getDraftKey(id, link)
  const { record, unavailableStatus } = useEditedRecord(taskCollection, id, draftKey)
  if (unavailableStatus) return <RecordUnavailableScreen title="Task" status={unavailableStatus} />
  return (
    <TaskForm
      key={draftKey}
      draftKey={draftKey}
      task={record}
      suggestedTitle={truncateText(title, MAX_SUBJECT_LENGTH)}
      link={record?.link ?? link}
    />
  )
}

interface TaskFormProps {
  draftKey: string
  task: Task | undefined
  suggestedTitle: string
  link: RecordLink | undefined
}

function TaskForm({ draftKey, task, suggestedTitle, link }: TaskFormProps): ReactElement {
  const navigation = useAppNavigation()
  const { userId } = useSession()
  const assigneeOptions = useAssigneeOptions()
  const queueItem = useQueueItem({ kind: 'task', id: task?.id ?? '' })
  const draft = useDraftForm(draftKey, taskFieldsSchema, {
    title: task?.title ?? suggestedTitle,
    assigneeId: task ? task.assigneeId : userId,
    dueDate: task?.dueDate ?? null,
    status: task?.status ?? 'todo',
  })
  const { control, handleSubmit } = draft.form

  const saveTask = handleSubmit(async (fields) => {
    const edit = createEdit(draft.initialValues, fields)
    const isFinished = queueItem.isInQueue && edit.changes.status === 'done'
    if (!task) {
      await draft.submitCommand(createTask, { taskId: createId(), ...fields, link })
      showSuccess('Task added')
    } else if (Object.keys(edit.changes).length > 0) {
      const undo = isFinished ? { message: 'Task done', onUndone: queueItem.reopenItem } : undefined
      await draft.submitCommand(updateTask, { taskId: task.id, ...edit }, { undo })
    } else {
      draft.discardDraft()
    }
    if (isFinished) queueItem.openNextItem()
    else navigation.goBack()
  })

  return (
    <EditorScreen title={task ? 'Edit task' : 'New task'} draft={draft} onSubmit={saveTask}>
      {link && (
        <ListGroup>
          <LinkedRecordItem link={link} />
        </ListGroup>
      )}
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={draft.initialValues.title === ''}
        {...WRAPPING_LINE}
      />
      <SelectField
        control={control}
        name="assigneeId"
        label="Assignee"
        options={assigneeOptions}
        placeholder={FORMER_STAFF_NAME}
      />
      <DayField
        control={control}
        name="dueDate"
        label="Due date"
        presets={DUE_DATE_PRESETS}
        isOptional
      />
      <ChipsField control={control} name="status" label="Status" options={TASK_STATUS_OPTIONS} />
      {task && (
        <DeleteRecordButton
          noun={taskCollection.noun}
          onDelete={() => draft.submitCommand(deleteTask, { taskId: task.id })}
        />
      )}
    </EditorScreen>
  )
}
