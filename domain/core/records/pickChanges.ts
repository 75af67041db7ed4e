import isEqual from 'fast-deep-equal'

/** The fields of `edited` that differ from `original`: the `changes` of an update command. */
export function pickChanges<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {}
  for (const field in edited) {
    if (!isEqual(original[field], edited[field])) changes[field] = edited[field]
  }
  return changes
}
