import { isPublicAddress } from '@functions/core/network/hostPolicy'
import { resolveSocketOptions } from './mailServer'

const MAIL_SERVER = { host: 'mail.example.com', port: 465, security: 'tls' }

function createPolicy(addresses, isAllowedAddress = isPublicAddress) {
  return { resolveHost: async () => addresses, isAllowedAddress }
}

it('pins the resolved address, and keeps the host as the TLS server name', async () => {
  const policy = createPolicy(['192.0.2.10'], () => true)

  expect(await resolveSocketOptions(policy, MAIL_SERVER)).toMatchObject({
    host: '192.0.2.10',
    servername: 'mail.example.com',
    secure: true,
  })
})

it('fails permanently for a host with a private address', async () => {
  await expect(resolveSocketOptions(createPolicy(['10.0.0.5']), MAIL_SERVER)).rejects.toMatchObject(
    {
      message: 'mail.example.com is not a public internet address.',
      isTemporary: false,
    },
  )
})

it('fails temporarily for a host that does not resolve', async () => {
  await expect(resolveSocketOptions(createPolicy([]), MAIL_SERVER)).rejects.toMatchObject({
    isTemporary: true,
  })
})
