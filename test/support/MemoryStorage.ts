/** One phone's AsyncStorage. A write that would exceed `capacityBytes` fails, as on Android. */
export class MemoryStorage {
  entries = new Map()
  capacityBytes = Infinity

  getByteLength() {
    return [...this.entries].reduce((sum, [key, text]) => sum + Buffer.byteLength(key + text), 0)
  }

  async getItem(key) {
    return this.entries.get(key) ?? null
  }

  async setItem(key, text) {
    const isLimited = this.capacityBytes !== Infinity
    if (isLimited && this.getByteLength() + Buffer.byteLength(key + text) > this.capacityBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)')
    }
    this.entries.set(key, text)
  }

  async removeItem(key) {
    this.entries.delete(key)
  }

  async getAllKeys() {
    return [...this.entries.keys()]
  }

  async multiGet(keys) {
    return keys.map((key) => [key, this.entries.get(key) ?? null])
  }

  async multiRemove(keys) {
    for (const key of keys) this.entries.delete(key)
  }
}
