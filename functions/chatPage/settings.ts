/** Strings in `localStorage`. An empty string represents a missing key. */
export interface Settings {
  read(name: string): string
  write(name: string, value: string): void
}

export function createSettings(keyPrefix: string): Settings {
  return {
    read(name) {
      try {
        return localStorage.getItem(`${keyPrefix}/${name}`) ?? ''
      } catch {
        return ''
      }
    },
    write(name, value) {
      try {
        if (value === '') localStorage.removeItem(`${keyPrefix}/${name}`)
        else localStorage.setItem(`${keyPrefix}/${name}`, value)
      } catch {
        // A browser may deny storage to an embedded page. The chat then lasts as long as the page.
      }
    },
  }
}
