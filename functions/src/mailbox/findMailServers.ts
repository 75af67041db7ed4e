import type { SrvRecord } from 'node:dns'
import { mailServerSchema, type MailServer } from '@domain/connections/settings'
import type { ServerAdapters } from '@functions/core/server'
import { getAsciiDomain } from '@functions/mailServers/smtpSession'

declare module '@functions/core/server' {
  interface ServerAdapters {
    resolveSrv(name: string): Promise<SrvRecord[]>
  }
}

/** Reads the SRV records of RFC 6186 and RFC 8314. Null where the domain names no server. */
export async function findMailServers(
  { resolveSrv }: Pick<ServerAdapters, 'resolveSrv'>,
  address: string,
): Promise<Record<'imap' | 'smtp', MailServer | null>> {
  async function listRecords(
    service: string,
    security: MailServer['security'],
  ): Promise<(SrvRecord & Pick<MailServer, 'security'>)[]> {
    const records = await resolveSrv(`_${service}._tcp.${getAsciiDomain(address)}`).catch(() => [])
    return records.map((record) => ({ ...record, security })).sort((a, b) => b.weight - a.weight)
  }

  async function findServer(service: string): Promise<MailServer | null> {
    const records = await Promise.all([
      listRecords(`${service}s`, 'tls'),
      listRecords(service, 'starttls'),
    ])
    const servers = records
      .flat()
      .sort((first, second) => first.priority - second.priority)
      .map(({ name, port, security }) => ({ host: name.replace(/\.$/, ''), port, security }))
      // The target "." means that the service is not offered, and does not parse.
      .flatMap((candidate) => mailServerSchema.safeParse(candidate).data ?? [])
    return servers[0] ?? null
  }

  const [imap, smtp] = await Promise.all([findServer('imap'), findServer('submission')])
  return { imap, smtp }
}
