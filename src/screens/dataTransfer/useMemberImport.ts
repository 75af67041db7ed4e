import { useState } from 'react'
import { pickCsvFile } from '@/services/dataTransfer/pickCsvFile'
import { sendImportRows } from '@/services/dataTransfer/sendImportRows'
import type { Transfer } from '@/services/dataTransfer/transfer'
import { applyImportResults, createImportPlan, type ImportPlan } from './importPlan'
import { readMemberFile } from './readMemberFile'
import { useTransfer, type TransferState } from './useTransfer'

export interface MemberImport extends TransferState {
  /** Undefined until a file has been checked. */
  plan: ImportPlan | undefined
  chooseFile: () => Promise<void>
  /** Also continues after an interruption. */
  startImport: () => Promise<void>
}

export function useMemberImport(): MemberImport {
  const { startTransfer, ...transferState } = useTransfer()
  const [plan, setPlan] = useState<ImportPlan>()

  async function previewFile(transfer: Transfer): Promise<void> {
    setPlan(undefined)
    const pickedFile = await pickCsvFile()
    if (!pickedFile) return setPlan(plan)
    const file = await readMemberFile(pickedFile.bytes)
    const { results, error } = await sendImportRows(transfer, file.rows, { isPreview: true })
    if (error) throw error
    if (!transfer.signal.aborted) setPlan(createImportPlan(pickedFile.name, file, results))
  }

  async function importPendingRows(transfer: Transfer): Promise<void> {
    if (!plan) return
    const { results, error } = await sendImportRows(transfer, plan.pendingRows, {
      isPreview: false,
    })
    setPlan(applyImportResults(plan, results))
    if (error) throw error
  }

  return {
    ...transferState,
    plan,
    chooseFile: () => startTransfer(previewFile),
    startImport: () => startTransfer(importPendingRows),
  }
}
