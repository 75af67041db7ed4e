import { useState } from 'react'
import { pickCsvFile } from '@/services/dataTransfer/pickCsvFile'
import { sendImportRows } from '@/services/dataTransfer/sendImportRows'
import type { Transfer } from '@/services/dataTransfer/transfer'
import {
  applyImportResults,
  createImportPlan,
  type ImportFile,
  type ImportFormat,
  type ImportPlan,
} from './importPlan'
import { useTransfer, type TransferState } from './useTransfer'

interface FileImport<File extends ImportFile> extends TransferState {
  /** Undefined until a file has been checked. */
  plan: ImportPlan<File> | undefined
  chooseFile: () => Promise<void>
  /** Also continues after an interruption. */
  startImport: () => Promise<void>
}

export function useFileImport<File extends ImportFile>(
  format: ImportFormat<File>,
): FileImport<File> {
  const { startTransfer, ...transferState } = useTransfer()
  const [plan, setPlan] = useState<ImportPlan<File>>()

  async function previewFile(transfer: Transfer): Promise<void> {
    setPlan(undefined)
    const pickedFile = await pickCsvFile(format.maxMegabytes)
    if (!pickedFile) return setPlan(plan)
    const file = await format.readFile(pickedFile.bytes)
    const { results, error } = await sendImportRows(transfer, format, file.rows, {
      isPreview: true,
    })
    if (error) throw error
    if (!transfer.signal.aborted) setPlan(createImportPlan(pickedFile.name, file, results))
  }

  async function importPendingRows(transfer: Transfer): Promise<void> {
    if (!plan) return
    const { results, error } = await sendImportRows(transfer, format, plan.pendingRows, {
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
