import type { ReactElement } from 'react'
import { Badge } from '@/components/Badge'
import { Row } from '@/components/Stack'

interface TagBadgesProps {
  tags: string[]
  /** Further tags are shown as a count. */
  maxCount?: number
}

export function TagBadges({ tags, maxCount = tags.length }: TagBadgesProps): ReactElement | null {
  if (tags.length === 0) return null
  return (
    <Row gap="xs" isWrapping>
      {tags.slice(0, maxCount).map((tag) => (
        <Badge key={tag} label={tag} tone="blue" />
      ))}
      {tags.length > maxCount && <Badge label={`+${tags.length - maxCount}`} tone="neutral" />}
    </Row>
  )
}
