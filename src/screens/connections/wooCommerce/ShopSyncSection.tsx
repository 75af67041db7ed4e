import type { ReactElement } from 'react'
import type { Connection, SyncProgress } from '@domain/connections/records'
import { formatCount } from '@domain/core/values/text'
import { formatAge } from '@domain/core/values/timeFormat'
import { syncWooCommerce } from '@domain/wooCommerce/actions'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { DetailRow } from '@/components/DetailRow'
import { ProgressBar } from '@/components/ProgressBar'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { useNow } from '@/store/hooks/useNow'
import { useSession } from '@/store/hooks/useSession'

interface ShopSyncSectionProps {
  connection: Connection
  sync: SyncProgress
}

export function ShopSyncSection({ connection, sync }: ShopSyncSectionProps): ReactElement {
  const session = useSession()
  const now = useNow()
  const isRunning = sync.activity !== 'idle' && !sync.hasFailed
  const isImporting = sync.finishedAt === null
  return (
    <Section title="Sync">
      <Card>
        {sync.finishedAt === null ? (
          <ImportProgress {...sync} />
        ) : (
          <>
            <DetailRow label="Last sync" value={formatAge(sync.finishedAt, now)} />
            {sync.activity === 'idle' && (
              <DetailRow
                label="Result"
                value={
                  sync.correctedCount === 0
                    ? 'Nothing was missing'
                    : `${formatCount(sync.correctedCount, 'order')} updated`
                }
              />
            )}
            <Text variant="caption" color="secondary">
              Every 15 minutes, Tilldesk checks your shop for anything it has missed.
            </Text>
          </>
        )}
        {!(isImporting && isRunning) && (
          <Button
            icon="sync"
            label={isRunning ? 'Syncing…' : 'Sync now'}
            isDisabled={isRunning}
            onPress={() => session.runAction(connection.businessId, syncWooCommerce, {})}
          />
        )}
      </Card>
    </Section>
  )
}

function ImportProgress({ activity, completedCount, totalCount }: SyncProgress): ReactElement {
  const noun = activity === 'importingCustomers' ? 'customer' : 'order'
  const isChecking = activity === 'reconciling'
  const title = isChecking ? 'Checking the import' : `Importing ${noun}s`
  const counts = isChecking ? { completedCount: 1, totalCount: 1 } : { completedCount, totalCount }
  const countText = `${completedCount.toLocaleString()} of ${formatCount(totalCount, noun)}, newest first. `
  return (
    <>
      <Text variant="subheading">{title}</Text>
      <ProgressBar label={title} {...counts} />
      <Text variant="caption" color="secondary">
        {!isChecking && totalCount > 0 && countText}It continues if you close the app.
      </Text>
    </>
  )
}
