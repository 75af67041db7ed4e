import isEqual from 'fast-deep-equal'
import { z } from 'zod'
import { pickChanges } from '../records/pickChanges'
import { createConflict, type ConflictDetail } from '../refusal'

/** The `previous` field of an update's payload: what its author saw in each changed field. */
export const previousValuesSchema = z.record(z.string(), z.unknown()).optional()

export interface Edit<Fields> {
  changes: Partial<Fields>
  previous?: Record<string, unknown>
}

/** The `changes` and `previous` of an update. `original` holds the values as they are stored. */
export function createEdit<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Required<Edit<Fields>> {
  const changes = pickChanges(original, edited)
  const previous = Object.keys(changes).map((field) => [field, getValue(original, field)])
  return { changes, previous: Object.fromEntries(previous) }
}

/**
 * Throws a conflict if someone else has given an edited field of `record` a third value.
 * `describeFields` names each editable field and its current value.
 */
export function requireUnchangedFields<Fields extends object>(
  record: object,
  { changes, previous = {} }: Edit<Fields>,
  describeFields: () => NoInfer<Record<keyof Fields, ConflictDetail>>,
): void {
  const changedFields = Object.keys(previous).filter(
    (field) =>
      Object.hasOwn(changes, field) &&
      !isEqual(getValue(record, field), getValue(previous, field)) &&
      !isEqual(getValue(record, field), getValue(changes, field)),
  )
  if (changedFields.length === 0) return
  const details: Record<string, ConflictDetail> = describeFields()
  const currentValues = changedFields.map((field) => [field, getValue(record, field)])
  throw createConflict('Someone else changed this in the meantime.', {
    details: changedFields.flatMap((field) => details[field] ?? []),
    override: { previous: { ...previous, ...Object.fromEntries(currentValues) } },
  })
}

export interface ActualValue extends ConflictDetail {
  value: unknown
}

/**
 * Throws one conflict for all fields of `payload`, such as `expectedTotal`, that are set and differ
 * from their entry in `actualValues`.
 */
export function requireExpectedValues<Payload extends object>(
  payload: Payload,
  message: string,
  actualValues: NoInfer<{ [Field in keyof Payload]?: ActualValue }>,
): void {
  const details: ConflictDetail[] = []
  const override: Record<string, unknown> = {}
  for (const field in payload) {
    const actual: ActualValue | undefined = actualValues[field]
    if (!actual || payload[field] === undefined || isEqual(payload[field], actual.value)) continue
    const { value, ...detail } = actual
    details.push(detail)
    override[field] = value
  }
  if (details.length > 0) throw createConflict(message, { details, override })
}

/** JSON drops undefined, so an unset field is null. */
function getValue(fields: object, field: string): unknown {
  return Reflect.get(fields, field) ?? null
}
