import { isPublicAddress, requireAllowedScheme, resolveAllowedAddress } from './hostPolicy'

function resolveWithFakeDns(addresses) {
  const policy = { resolveHost: async () => addresses, isAllowedAddress: isPublicAddress }
  return resolveAllowedAddress(policy, 'mail.shop.example')
}

it.each([
  '127.0.0.1',
  '0.0.0.0',
  '10.1.2.3',
  '172.16.0.1',
  '192.168.1.1',
  '169.254.169.254',
  '100.64.0.1',
  '224.0.0.1',
  '::1',
  '::',
  'fd00::1',
  'fe80::1',
  '::ffff:10.0.0.1',
  '64:ff9b::a00:1',
  '2002:a00:1::1',
])('refuses a host that resolves to %s', async (address) => {
  await expect(resolveWithFakeDns([address])).rejects.toThrow(
    'mail.shop.example is not a public internet address.',
  )
})

it('refuses a host with one private address among public ones', async () => {
  await expect(resolveWithFakeDns(['93.184.216.34', '10.0.0.1'])).rejects.toMatchObject({
    code: 'invalid-argument',
  })
})

it('returns the IPv4 address of a public host', async () => {
  expect(await resolveWithFakeDns(['2606:2800:220:1::1', '93.184.216.34'])).toBe('93.184.216.34')
})

it('names a host that does not resolve', async () => {
  await expect(resolveWithFakeDns([])).rejects.toThrow(
    'The server mail.shop.example could not be found. Check its name.',
  )
})

it.each(['http://shop.example', 'http://127.0.0.1:8000'])('refuses %s in production', (url) => {
  expect(() => requireAllowedScheme({ isAllowedAddress: isPublicAddress }, url)).toThrow('https://')
})

it('allows plain HTTP only on loopback where the policy allows every address', () => {
  const policy = { isAllowedAddress: () => true }

  expect(() => requireAllowedScheme(policy, 'http://127.0.0.1:8000')).not.toThrow()
  expect(() => requireAllowedScheme(policy, 'http://shop.example')).toThrow('https://')
})
