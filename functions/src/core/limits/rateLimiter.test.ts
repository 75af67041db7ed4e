import { MINUTE_MS } from '@domain/core/values/time'
import { createRateLimiter } from './rateLimiter'

jest.useFakeTimers()

let limiter

beforeEach(async () => {
  limiter = createRateLimiter(2)
  await limiter.consume('client')
  await limiter.consume('client')
})

it('refuses a request past the limit', async () => {
  await expect(limiter.consume('client')).rejects.toMatchObject({ code: 'resource-exhausted' })
})

it('counts each key on its own', async () => {
  expect(await limiter.tryConsume('other')).toBe(true)
})

it('accepts requests again after a minute', async () => {
  jest.advanceTimersByTime(MINUTE_MS + 1)

  expect(await limiter.tryConsume('client')).toBe(true)
})
