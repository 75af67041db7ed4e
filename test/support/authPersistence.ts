/** Stands in for `getReactNativePersistence`, which the Node build of Firebase Auth lacks. */
export function createAuthPersistence(storage) {
  return class StoragePersistence {
    static type = 'LOCAL'
    type = 'LOCAL'
    _isAvailable = async () => true
    _set = (key, value) => storage.setItem(key, JSON.stringify(value))
    _get = async (key) => JSON.parse(await storage.getItem(key))
    _remove = (key) => storage.removeItem(key)
    _addListener() {}
    _removeListener() {}
  }
}
