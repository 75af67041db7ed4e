/** An exponential delay for the given attempt (1 is the first), with 50 % jitter. */
export function calculateBackoff(attemptCount: number, baseMs: number, maxMs: number): number {
  const delayMs = Math.min(maxMs, baseMs * 2 ** (attemptCount - 1))
  return Math.round(delayMs * (0.5 + Math.random() / 2))
}
