import type { SrvRecord } from 'node:dns'
import { BACKEND_PORTS, LOOPBACK_HOST } from '../addresses'

const PORTS_BY_SERVICE: Record<string, number> = {
  _imap: BACKEND_PORTS.mailboxImap,
  _submission: BACKEND_PORTS.mailboxSmtp,
}

/** Stands in for DNS. Every `.example` domain has the stand-in mailbox, and no other has a record. */
export async function resolveStandInSrv(name: string): Promise<SrvRecord[]> {
  const port = PORTS_BY_SERVICE[name.slice(0, name.indexOf('.'))]
  if (port === undefined || !name.endsWith('.example')) return []
  return [{ name: LOOPBACK_HOST, port, priority: 0, weight: 1 }]
}
