import type { ReactElement } from 'react'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { copyText } from '@/services/clipboard'
import { useSession } from '@/store/hooks/useSession'
import type { OutboxEntry } from '@/store/outbox/outboxEntry'
import { listEnteredTexts } from './listEnteredTexts'
import { confirmDiscard } from './useEntryActions'

/** Everything that was entered in a form that cannot open, because its record is gone. */
export function OrphanedForm({ entry }: { entry: OutboxEntry }): ReactElement {
  const session = useSession()
  const { draft, description } = entry
  const text = (draft && listEnteredTexts(draft).join('\n')) || (description.text ?? '')
  return (
    <>
      <Banner
        tone="amber"
        message="This item is no longer available, so your change cannot be saved."
      />
      <Card>
        <Text variant="label">{description.title}</Text>
        {text !== '' && <Text selectable>{text}</Text>}
        <Row isWrapping>
          {text !== '' && (
            <Button variant="secondary" label="Copy text" onPress={() => copyText(text)} />
          )}
          <Button
            variant="destructive"
            label="Discard"
            onPress={() => confirmDiscard(session, entry)}
          />
        </Row>
      </Card>
    </>
  )
}
