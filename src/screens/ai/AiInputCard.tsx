import type { ReactElement } from 'react'
import type { AiRun } from '@domain/ai/records'
import { formatDateTime } from '@domain/core/values/timeFormat'
import { IconTile } from '@/components/IconTile'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { openRecord, openSection, RECORD_KINDS } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const DASHBOARD_KIND = { label: 'Dashboard', icon: 'stats-chart', tone: 'green' } as const

interface AiInputCardProps {
  run: AiRun
}

/** Names and opens what a run read. */
export function AiInputCard({ run: { link, inputTitle, at } }: AiInputCardProps): ReactElement {
  const navigation = useAppNavigation()
  const { label, icon, tone } = link ? RECORD_KINDS[link.kind] : DASHBOARD_KIND
  return (
    <ListGroup>
      <ListItem
        title={inputTitle}
        subtitle={`${label} · as of ${formatDateTime(at)}`}
        leading={<IconTile icon={icon} tone={tone} />}
        onPress={() => (link ? openRecord(navigation, link) : openSection(navigation, 'dashboard'))}
      />
    </ListGroup>
  )
}
