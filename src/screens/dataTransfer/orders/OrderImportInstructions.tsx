import type { ReactElement } from 'react'
import { formatCount } from '@domain/core/values/text'
import { MAX_ORDER_FILE_MEGABYTES, MAX_ORDER_FILE_ROW_COUNT } from '@domain/orderImport/orderRows'
import { Card } from '@/components/Card'
import { IconTile } from '@/components/IconTile'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'

export function OrderImportInstructions(): ReactElement {
  return (
    <ScrollContent>
      <Card>
        <Text variant="subheading">Bring in your order history</Text>
        <Text color="secondary">
          You see a preview before anything is saved. No order is added twice, so you can import a
          newer file at any time to catch up on what was missed.
        </Text>
      </Card>
      <Section title="Get the file">
        <ListGroup>
          <ListItem
            title="Export from Shopify"
            subtitle="Orders › Export › All orders"
            leading={<IconTile icon="bag-handle" tone="green" />}
          />
          <ListItem
            title="Save it on this phone"
            subtitle="If it comes as a ZIP, unpack it"
            leading={<IconTile icon="download" tone="blue" />}
          />
          <ListItem
            title="Leave it as it is"
            subtitle="A spreadsheet can damage it"
            leading={<IconTile icon="grid" tone="amber" />}
          />
        </ListGroup>
        <Text variant="caption" color="secondary">
          A file can have up to {formatCount(MAX_ORDER_FILE_ROW_COUNT, 'row')} and{' '}
          {MAX_ORDER_FILE_MEGABYTES} MB.
        </Text>
      </Section>
    </ScrollContent>
  )
}
