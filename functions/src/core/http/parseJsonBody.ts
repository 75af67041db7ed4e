import { Refusal } from '@domain/core/refusal'

export function parseJsonBody(
  body: Buffer,
  parse: (text: string) => unknown = JSON.parse,
): unknown {
  try {
    return parse(new TextDecoder().decode(body))
  } catch {
    throw new Refusal('invalid-argument', 'The body is not valid JSON')
  }
}
