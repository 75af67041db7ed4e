import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { Badge } from '@/components/Badge'
import { Card } from '@/components/Card'
import { Section } from '@/components/Section'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { SETUP_STEPS } from './setupSteps'

interface SetupSectionProps {
  kind: ConnectionKind
}

export function SetupSection({ kind }: SetupSectionProps): ReactElement {
  return (
    <Section title="How to set it up">
      <Card>
        <Stack>
          {SETUP_STEPS[kind].map((step, index) => (
            <Row key={step} accessible gap="md" style={styles.step}>
              <Badge label={String(index + 1)} tone="blue" />
              <Text isFlexible>{step}</Text>
            </Row>
          ))}
        </Stack>
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
})
