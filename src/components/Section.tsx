import type { ReactElement, ReactNode } from 'react'
import { Stack } from './Stack'
import { Text } from './Text'

interface SectionProps {
  title: string
  children: ReactNode
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <Stack gap="sm">
      <Text role="heading" variant="overline" color="secondary">
        {title}
      </Text>
      {children}
    </Stack>
  )
}
