/** A time zone in which it is about noon, so that no day ends during a test. */
export function getMiddayTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`
}
