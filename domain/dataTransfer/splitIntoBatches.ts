/** A row that is longer than `maxLength` gets a batch of its own. */
export function splitIntoBatches<Row>(
  rows: Row[],
  getRowLength: (row: Row) => number,
  { maxRowCount, maxLength }: { maxRowCount: number; maxLength: number },
): Row[][] {
  const batches: Row[][] = []
  let batchLength = 0
  for (const row of rows) {
    const rowLength = getRowLength(row)
    const batch = batches.at(-1)
    batchLength += rowLength
    if (batch && batch.length < maxRowCount && batchLength <= maxLength) {
      batch.push(row)
    } else {
      batches.push([row])
      batchLength = rowLength
    }
  }
  return batches
}
