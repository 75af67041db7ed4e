import type { ReactElement } from 'react'
import { IconCaption } from './IconCaption'
import type { FigureChange } from './metricFigures'

const ICONS = { up: 'arrow-up', down: 'arrow-down', unchanged: 'remove' } as const

interface ChangeCaptionProps {
  change: FigureChange
}

export function ChangeCaption({ change }: ChangeCaptionProps): ReactElement {
  return (
    <IconCaption
      icon={ICONS[change.direction]}
      text={change.text}
      color={change.color}
      maxLineCount={2}
    />
  )
}
