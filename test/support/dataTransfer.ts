import { runAction } from '@dev/client/callables'
import { MEMBER_FORMAT } from '@/screens/dataTransfer/memberFormat'
import { fetchExport } from '@/services/dataTransfer/fetchExport'
import { sendImportRows } from '@/services/dataTransfer/sendImportRows'

export function createTransfer(business) {
  return {
    session: {
      runAction: (businessId, action, payload) =>
        runAction(business.owner, businessId, action.type, payload),
    },
    businessId: business.id,
    signal: new AbortController().signal,
    onProgress() {},
  }
}

/** Imports `csv` as the app does, and returns the outcome of each row that reaches the server. */
export async function importCsv(business, csv, { isPreview = false, format = MEMBER_FORMAT } = {}) {
  const { rows } = await format.readFile(Buffer.from(csv))
  const { results, error } = await sendImportRows(createTransfer(business), format, rows, {
    isPreview,
  })
  if (error) throw error
  return results.map(({ outcome }) => outcome)
}

export async function exportCsv(business, kind, range = null) {
  const { csv } = await fetchExport(createTransfer(business), { kind, range })
  return csv
}
