import type { ReactElement } from 'react'
import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import { IconButton } from '@/components/IconButton'
import { useDisclosure } from '@/components/useDisclosure'

interface MessageMenuButtonProps {
  actions: SheetAction[]
}

export function MessageMenuButton({ actions }: MessageMenuButtonProps): ReactElement {
  const menu = useDisclosure()
  return (
    <>
      <IconButton
        label="Message actions"
        icon="ellipsis-vertical"
        color="secondary"
        onPress={menu.onOpen}
      />
      <ActionSheet {...menu} title="Message" actions={actions} />
    </>
  )
}
