import type { Business } from '@domain/core/tenancy/business'
import { defineConnectionTest } from '@functions/connections/connectionTest'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { HostPolicy } from '@functions/core/network/hostPolicy'
import type { ServerAdapters } from '@functions/core/server'
import { composeMail } from '@functions/mail/sendMail'
import { runImapSession } from '@functions/mailServers/imapSession'
import { runWithLogin, type MailLogin } from '@functions/mailServers/mailLogin'
import { submitMail } from '@functions/mailServers/smtpSession'

export async function testImapLogin(policy: HostPolicy, login: MailLogin): Promise<string> {
  await runImapSession(policy, login, (client) => client.mailboxOpen('INBOX', { readOnly: true }))
  return `Connected to ${login.host}. New mail is fetched every minute.`
}

/** Sends a real mail, because a server may refuse a sender only at the end of DATA. */
export async function testSmtpLogin(
  policy: HostPolicy,
  login: MailLogin,
  { business, from, to }: { business: Business; from: string; to: string },
): Promise<string> {
  const mail = await composeMail(business, {
    from,
    to: [to],
    subject: 'Test message from Tilldesk',
    text: `Tilldesk can send mail for ${business.name}.`,
  })
  await submitMail(policy, login, mail)
  return `Connected to ${login.host}. A test message was sent to ${to}.`
}

export function readBusiness(server: ServerAdapters, businessId: string): Promise<Business> {
  return runTransaction(server.firestore, businessId, (transaction) => transaction.loadBusiness())
}

export const imapConnectionTest = defineConnectionTest('imap', (settings, server) =>
  runWithLogin(server, settings, (login) => testImapLogin(server.hostPolicy, login)),
)

export const smtpConnectionTest = defineConnectionTest(
  'smtp',
  async (settings, server, businessId, { email }) => {
    const business = await readBusiness(server, businessId)
    const message = { business, from: business.senderAddresses[0] ?? email, to: email }
    return runWithLogin(server, settings, (login) =>
      testSmtpLogin(server.hostPolicy, login, message),
    )
  },
)
