import { randomUUID } from 'expo-crypto'

/** An id for a new record or command. */
export function createId(): string {
  return randomUUID()
}
