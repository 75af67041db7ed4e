import type { IconName } from './Icon'

export interface Option<Value> {
  value: Value
  label: string
  description?: string
  icon?: IconName
}

/** Builds options from an enum's values, in their order, and a table of their labels. */
export function listOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, { label: string }>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value].label }))
}

/** Removes `value` from `values` if it is there, and appends it otherwise. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value]
}
