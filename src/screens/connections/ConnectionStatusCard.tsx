import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState, type ReactElement } from 'react'
import { testConnection } from '@domain/connections/commands'
import { listConnectionWarnings } from '@domain/connections/health'
import type { Connection } from '@domain/connections/records'
import { formatAge } from '@domain/core/values/timeFormat'
import { Badge } from '@/components/Badge'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { DetailRow } from '@/components/DetailRow'
import { Divider } from '@/components/Divider'
import { IconTile } from '@/components/IconTile'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { explainError } from '@/services/notices'
import { useNow } from '@/store/hooks/useNow'
import { useSession } from '@/store/hooks/useSession'
import { CONNECTION_KINDS } from './connectionKinds'
import { describeWarning } from './describeWarning'
import { getStatusBadge } from './getStatusBadge'

interface ConnectionStatusCardProps {
  connection: Connection
}

export function ConnectionStatusCard({ connection }: ConnectionStatusCardProps): ReactElement {
  const session = useSession()
  const now = useNow()
  const [testResult, setTestResult] = useState<{ isSuccess: boolean; message: string }>()
  const { businessId, kind, lastSuccessAt, lastErrorAt, lastError } = connection
  const { summary, icon, tone } = CONNECTION_KINDS[kind]

  // A result is stale once the editor has been opened.
  useFocusEffect(useCallback(() => () => setTestResult(undefined), []))

  async function runTest(): Promise<void> {
    setTestResult(undefined)
    try {
      const { message } = await session.runAction(businessId, testConnection, { kind })
      setTestResult({ isSuccess: true, message })
    } catch (error) {
      setTestResult({ isSuccess: false, message: explainError(error) })
    }
  }

  return (
    <Card>
      <Stack>
        <Row gap="md">
          <IconTile icon={icon} tone={tone} />
          <Text isFlexible>{summary}</Text>
          <Badge {...getStatusBadge(connection, now)} />
        </Row>
        {listConnectionWarnings(connection, now).map((warning) => (
          <Banner key={warning} tone="amber" message={describeWarning(warning, connection, now)} />
        ))}
        <Divider />
        <DetailRow
          label="Last success"
          value={lastSuccessAt === null ? 'None yet' : formatAge(lastSuccessAt, now)}
        />
        <DetailRow
          label="Last error"
          value={lastErrorAt === null ? 'None' : formatAge(lastErrorAt, now)}
        />
        {lastError !== null && lastError !== testResult?.message && (
          <Text selectable variant="caption" color="secondary">
            {lastError}
          </Text>
        )}
        {testResult && (
          <Banner
            tone={testResult.isSuccess ? 'green' : 'red'}
            icon={testResult.isSuccess ? 'checkmark-circle' : 'alert-circle'}
            message={testResult.message}
          />
        )}
        {!connection.sync && <Button label="Test connection" onPress={runTest} />}
      </Stack>
    </Card>
  )
}
