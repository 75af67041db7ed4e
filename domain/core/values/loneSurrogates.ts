/** With the `u` flag, this range does not match either half of a complete pair. */
const LONE_SURROGATES = /[\ud800-\udfff]/gu
/** Firestore stores nothing deeper. */
const MAX_DEPTH = 20

/**
 * Replaces each half of a surrogate pair with U+FFFD, in every string and key of `value`. JSON can
 * carry one, but it has no UTF-8 form, so Firestore rejects it.
 */
export function replaceLoneSurrogates<Value>(value: Value): Value {
  // The copy has the same shape.
  return replaceAtDepth(value, 0) as Value
}

function replaceAtDepth(value: unknown, depth: number): unknown {
  if (typeof value === 'string') return value.replace(LONE_SURROGATES, '\ufffd')
  if (depth > MAX_DEPTH) return value
  if (Array.isArray(value)) return value.map((item) => replaceAtDepth(item, depth + 1))
  if (!isPlainObject(value)) return value
  return Object.fromEntries(
    Object.entries(value).map((entry) => entry.map((part) => replaceAtDepth(part, depth + 1))),
  )
}

function isPlainObject(value: unknown): value is object {
  if (typeof value !== 'object' || value === null) return false
  const prototype: unknown = Object.getPrototypeOf(value)
  return prototype === null || Object.getPrototypeOf(prototype) === null
}
