import type { ReactElement } from 'react'
import { formatCount } from '@domain/core/values/text'
import { Text } from '@/components/Text'
import { FileImportScreen } from '../FileImportScreen'
import { ORDER_FORMAT } from './orderFormat'
import { OrderImportInstructions } from './OrderImportInstructions'

export function OrderImportScreen(): ReactElement {
  return (
    <FileImportScreen
      title="Import Shopify orders"
      noun="order"
      sectionId="orders"
      format={ORDER_FORMAT}
      instructions={<OrderImportInstructions />}
      summarizeFile={({ rows, rowCount }) =>
        `${formatCount(rows.length, 'order')} in ${formatCount(rowCount, 'row')}`
      }
      renderFileDetails={() => (
        <Text variant="caption" color="secondary">
          Each order counts on the day it was placed. Nobody is notified.
        </Text>
      )}
    />
  )
}
