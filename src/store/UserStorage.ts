import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage'
import type { z } from 'zod'

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiRemove'
>

/** Only `cache` is ever evicted. */
export type StorageNamespace = 'cache' | 'drafts' | 'outbox' | 'settings'

export class StorageFullError extends Error {
  constructor(key: string, cause: unknown) {
    super(`AsyncStorage rejected the write of key ${key}`, { cause })
    this.name = 'StorageFullError'
  }
}

/** One user's part of AsyncStorage. Writes take effect in the order of the calls. */
export class UserStorage {
  readonly userId: string
  private readonly storage: KeyValueStorage
  private readonly userPrefix: string
  private lastWrite: Promise<unknown> = Promise.resolve()
  private isClosed = false

  constructor(storage: KeyValueStorage, userId: string) {
    this.userId = userId
    this.storage = storage
    this.userPrefix = `tilldesk/${userId}/`
  }

  read(namespace: StorageNamespace, key: string): Promise<string | null> {
    return this.storage.getItem(this.getKey(namespace, key))
  }

  /** Returns the text of each key of `namespace` that passes `isIncluded`. */
  async readAll(
    namespace: StorageNamespace,
    isIncluded: (key: string) => boolean = () => true,
  ): Promise<Map<string, string>> {
    const prefix = this.getKey(namespace, '')
    const keys = (await this.listKeys(prefix)).filter((key) => isIncluded(key.slice(prefix.length)))
    const entries = keys.length === 0 ? [] : await this.storage.multiGet(keys)
    return new Map(entries.map(([key, text]) => [key.slice(prefix.length), text ?? '']))
  }

  /** If storage is full, the cache is evicted to make room for anything else. */
  write(namespace: StorageNamespace, key: string, text: string): Promise<void> {
    const storageKey = this.getKey(namespace, key)
    return this.enqueue(() =>
      this.storage
        .setItem(storageKey, text)
        .catch(async (error: unknown) => {
          if (namespace === 'cache') throw error
          await this.removeKeys(this.getKey('cache', ''))
          await this.storage.setItem(storageKey, text)
        })
        .catch((error: unknown) => Promise.reject(new StorageFullError(storageKey, error))),
    )
  }

  remove(namespace: StorageNamespace, key: string): Promise<void> {
    return this.enqueue(() => this.storage.removeItem(this.getKey(namespace, key)))
  }

  /** Waits for the queued writes. Later ones, from requests that were in flight, do nothing. */
  async close(): Promise<void> {
    this.isClosed = true
    await this.lastWrite
  }

  /** Closes the storage and removes all of the user's keys. */
  async erase(): Promise<void> {
    await this.close()
    await this.removeKeys(this.userPrefix)
  }

  private getKey(namespace: StorageNamespace, key: string): string {
    return `${this.userPrefix}${namespace}/${key}`
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix))
  }

  private async removeKeys(prefix: string): Promise<void> {
    const keys = await this.listKeys(prefix)
    if (keys.length > 0) await this.storage.multiRemove(keys)
  }

  private enqueue(write: () => Promise<void>): Promise<void> {
    if (this.isClosed) return Promise.resolve()
    const result = this.lastWrite.then(write)
    this.lastWrite = result.catch(() => undefined)
    return result
  }
}

/** Removes the cached records of every user who has used this phone. */
export async function eraseCaches(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => /^tilldesk\/[^/]+\/cache\//.test(key))
  if (keys.length > 0) await storage.multiRemove(keys)
}

/** Returns undefined if `text` is absent, is not JSON or does not match `schema`. */
export function parseStoredJson<Value>(
  schema: z.ZodType<Value>,
  text: string | null,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''))
  } catch {
    return undefined
  }
}
