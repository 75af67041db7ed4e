import type { ReactElement } from 'react'
import { ScrollView } from 'react-native'
import { Icon, type IconName } from './Icon'
import { ListItem } from './ListItem'
import { Sheet, type SheetProps } from './Sheet'
import { useAfterDismissal } from './useAfterDismissal'
import type { PressHandler } from './useAsyncPress'

export interface SheetAction {
  label: string
  icon: IconName
  onPress: PressHandler
  description?: string
  isDestructive?: boolean
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'isOpen' | 'onClose'> {
  actions: SheetAction[]
}

/** A menu. The chosen action runs after the sheet closes, so it may open a picker or a dialog. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const { closeAndRun, onDismissed } = useAfterDismissal(sheetProps.onClose)
  return (
    <Sheet {...sheetProps} onDismissed={onDismissed}>
      <ScrollView>
        {actions.map((action) => (
          <ListItem
            key={action.label}
            title={action.label}
            subtitle={action.description}
            titleColor={action.isDestructive ? 'red' : 'primary'}
            leading={<Icon name={action.icon} color={action.isDestructive ? 'red' : 'secondary'} />}
            trailing={null}
            onPress={() => closeAndRun(action.onPress)}
          />
        ))}
      </ScrollView>
    </Sheet>
  )
}
