import { Refusal } from '@domain/core/refusal'
import { DEFAULT_INVOICE_PREFIX } from '@domain/core/tenancy/business'
import { formatDocumentNumber } from '@domain/invoices/numbers'
import { allocateNumber, loadLastNumber } from '@functions/core/database/allocateNumber'
import type { Transaction } from '@functions/core/database/Transaction'

/** Each prefix has its own sequence, so a return to an earlier prefix repeats no number. */
function getSequence(prefix: string): string {
  const key = prefix.toUpperCase()
  return key === DEFAULT_INVOICE_PREFIX
    ? 'invoices'
    : `invoices.${Buffer.from(key).toString('hex')}`
}

export async function allocateDocumentNumber(
  transaction: Transaction,
  prefix: string,
  minNumber?: number,
): Promise<string> {
  const number = await allocateNumber(transaction, getSequence(prefix), minNumber)
  return formatDocumentNumber(prefix, number)
}

export async function requireUnusedNextNumber(transaction: Transaction): Promise<void> {
  const { prefix, nextNumber } = transaction.getBusiness().invoicing
  const lastNumber = await loadLastNumber(transaction, getSequence(prefix))
  if (nextNumber > lastNumber) return
  throw new Refusal(
    'failed-precondition',
    `${formatDocumentNumber(prefix, lastNumber)} has been used, so the next number must be ${lastNumber + 1} or higher.`,
  )
}
