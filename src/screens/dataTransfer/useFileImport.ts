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

/** Previews the chosen file again, as `readFile` reads it. */
export type FileReviser<File> = (readFile: () => File | Promise<File>) => Promise<void>

interface FileImport<File extends ImportFile> extends TransferState {
  /** Undefined until a file has been checked. */
  plan: ImportPlan<File> | undefined
  chooseFile: () => Promise<void>
  reviseFile: FileReviser<File>
  /** Also continues after an interruption. */
  startImport: () => Promise<void>
}

export function useFileImport<File extends ImportFile>(
  format: ImportFormat<File>,
): FileImport<File> {
  const { startTransfer, ...transferState } = useTransfer()
  const [plan, setPlan] = useState<ImportPlan<File>>()

  async function pickFile(transfer: Transfer): Promise<void> {
    setPlan(undefined)
    const pickedFile = await pickCsvFile(format.maxMegabytes)
    if (!pickedFile) return setPlan(plan)
    await previewFile(transfer, pickedFile.name, await format.readFile(pickedFile.bytes))
  }

  async function previewFile(transfer: Transfer, fileName: string, file: File): Promise<void> {
    const { results, error } = await sendImportRows(transfer, format, file.rows, {
      isPreview: true,
      shouldOverwrite: file.shouldOverwrite,
    })
    if (error) throw error
    if (!transfer.signal.aborted) setPlan(createImportPlan(fileName, file, results))
  }

  async function importPendingRows(transfer: Transfer): Promise<void> {
    if (!plan) return
    const { results, error } = await sendImportRows(transfer, format, plan.pendingRows, {
      isPreview: false,
      shouldOverwrite: plan.file.shouldOverwrite,
    })
    setPlan(applyImportResults(plan, results))
    if (error) throw error
  }

  return {
    ...transferState,
    plan,
    chooseFile: () => startTransfer(pickFile),
    reviseFile: (readFile) =>
      startTransfer(
        async (transfer) => plan && previewFile(transfer, plan.fileName, await readFile()),
      ),
    startImport: () => startTransfer(importPendingRows),
  }
}
