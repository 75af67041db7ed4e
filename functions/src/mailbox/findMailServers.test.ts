import { findMailServers } from './findMailServers'

function findInZone(zone, address = 'help@shop.example') {
  async function resolveSrv(name) {
    if (!zone[name]) throw new Error(`querySrv ENOTFOUND ${name}`)
    return zone[name].map(([priority, port, target]) => ({
      priority,
      weight: 0,
      port,
      name: target,
    }))
  }
  return findMailServers({ resolveSrv }, address)
}

it('suggests the servers with the security of their service', async () => {
  const servers = await findInZone({
    '_imaps._tcp.shop.example': [[0, 993, 'IMAP.Host.example.']],
    '_submission._tcp.shop.example': [[0, 587, 'smtp.host.example']],
  })

  expect(servers).toEqual({
    imap: { host: 'imap.host.example', port: 993, security: 'tls' },
    smtp: { host: 'smtp.host.example', port: 587, security: 'starttls' },
  })
})

it.each([
  ['the lower priority value', 20, 143],
  ['implicit TLS at equal priority', 10, 993],
])('prefers %s', async (_, tlsPriority, expectedPort) => {
  const { imap } = await findInZone({
    '_imaps._tcp.shop.example': [[tlsPriority, 993, 'mail.host.example']],
    '_imap._tcp.shop.example': [[10, 143, 'mail.host.example']],
  })

  expect(imap.port).toBe(expectedPort)
})

it.each(['', '.'])('suggests nothing for the target %j or a failed lookup', async (target) => {
  const servers = await findInZone({ '_imaps._tcp.shop.example': [[0, 0, target]] })

  expect(servers).toEqual({ imap: null, smtp: null })
})

it('looks up an international domain by its ASCII form', async () => {
  const zone = { '_imaps._tcp.xn--bcher-kva.example': [[0, 993, 'mail.host.example']] }

  expect((await findInZone(zone, 'help@bücher.example')).imap.host).toBe('mail.host.example')
})
