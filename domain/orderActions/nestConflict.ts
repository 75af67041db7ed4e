import { createConflict, Refusal } from '@domain/core/refusal'

type Override = Record<string, unknown>

/** Runs a nested part of a command. `nestOverride` adapts its conflict to the outer payload. */
export function nestConflict(
  run: () => void,
  nestOverride: (override: Override) => Override,
): void {
  try {
    run()
  } catch (error) {
    if (!(error instanceof Refusal) || !error.repair.conflict?.override) throw error
    const { details, override } = error.repair.conflict
    throw createConflict(error.message, { details, override: nestOverride(override) })
  }
}
