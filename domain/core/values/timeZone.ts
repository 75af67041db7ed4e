/**
 * Zones with the same current rules. Each group has a name that a phone's time zone database may
 * lack, because it was added or renamed later, and an older one.
 */
const EQUIVALENT_TIME_ZONES = [
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas', 'America/Cayenne'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Atyrau', 'Asia/Qostanay', 'Asia/Aqtobe'],
  ['Asia/Barnaul', 'Asia/Tomsk', 'Asia/Krasnoyarsk'],
  ['Asia/Famagusta', 'Asia/Nicosia'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Astrakhan', 'Europe/Saratov', 'Europe/Ulyanovsk', 'Europe/Samara'],
  ['Europe/Kirov', 'Europe/Moscow'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone }).format(0)
    return true
  } catch {
    return false
  }
}

/**
 * The name by which this runtime knows `timeZone` or an equivalent zone. If there is none, it
 * returns undefined, which `Intl` and the pickers read as the device's zone.
 */
export function resolveTimeZone(timeZone: string): string | undefined {
  const equivalentNames = EQUIVALENT_TIME_ZONES.find((names) => names.includes(timeZone)) ?? []
  return [timeZone, ...equivalentNames].find(isKnownTimeZone)
}
