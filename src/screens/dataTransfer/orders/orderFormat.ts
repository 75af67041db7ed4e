import { splitIntoBatches } from '@domain/dataTransfer/splitIntoBatches'
import { importOrders } from '@domain/orderImport/actions'
import {
  MAX_BATCH_LENGTH,
  MAX_BATCH_ORDER_COUNT,
  MAX_ORDER_FILE_MEGABYTES,
} from '@domain/orderImport/orderRows'
import type { ImportFormat } from '../importPlan'
import { readOrderFile, type OrderFile } from './readOrderFile'

export const ORDER_FORMAT: ImportFormat<OrderFile> = {
  action: importOrders,
  maxMegabytes: MAX_ORDER_FILE_MEGABYTES,
  readFile: readOrderFile,
  splitRows: (rows) =>
    splitIntoBatches(rows, (row) => JSON.stringify(row).length, {
      maxRowCount: MAX_BATCH_ORDER_COUNT,
      maxLength: MAX_BATCH_LENGTH,
    }),
}
