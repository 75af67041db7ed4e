import type { ReactElement } from 'react'
import { formatCount } from '@domain/core/values/text'
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '@domain/dataTransfer/importRows'
import { Card } from '@/components/Card'
import { IconTile } from '@/components/IconTile'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'

export function ImportInstructions(): ReactElement {
  return (
    <ScrollContent>
      <Card>
        <Text variant="subheading">Bring in your customer list</Text>
        <Text color="secondary">
          You see a preview before anything is saved. Members are matched by email address, so
          nobody is added twice, and what your team entered is kept.
        </Text>
      </Card>
      <Section title="Files that work">
        <ListGroup>
          <ListItem
            title="Shopify"
            subtitle="The file from Customers › Export"
            leading={<IconTile icon="bag-handle" tone="green" />}
          />
          <ListItem
            title="WooCommerce"
            subtitle="The file from Customers › Download"
            leading={<IconTile icon="cart" tone="purple" />}
          />
          <ListItem
            title="Any other list"
            subtitle="Google Contacts, Mailchimp, or a spreadsheet with email addresses"
            leading={<IconTile icon="grid" tone="blue" />}
          />
        </ListGroup>
        <Text variant="caption" color="secondary">
          Save a spreadsheet as “CSV UTF-8”. A file can have up to{' '}
          {formatCount(MAX_IMPORT_ROW_COUNT, 'row')} and {MAX_IMPORT_MEGABYTES} MB.
        </Text>
      </Section>
    </ScrollContent>
  )
}
