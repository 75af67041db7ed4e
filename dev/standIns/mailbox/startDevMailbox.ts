import { createTransport } from 'nodemailer'
import { getSignInReturnAddress } from '@domain/connections/signInReturnAddress'
import { BACKEND_PORTS, getEmulatedFunctionsOrigin, LOOPBACK_HOST } from '../../addresses'
import { startImapStandIn, startSmtpStandIn } from './mailServers'
import { startIssuer } from './startIssuer'

const USERNAME = 'mailbox@shop.example'

/** Serves one mailbox to try "Connect mailbox" with. What it sends goes to the mail catcher. */
export async function startDevMailbox(): Promise<void> {
  const redirectUri = getSignInReturnAddress(getEmulatedFunctionsOrigin())
  const issuer = await startIssuer(redirectUri, BACKEND_PORTS.mailboxIssuer)
  const account = { usernames: [USERNAME], issuer }
  const mailCatcher = createTransport({
    host: LOOPBACK_HOST,
    port: BACKEND_PORTS.smtp,
    ignoreTLS: true,
  })
  await startImapStandIn(account, BACKEND_PORTS.mailboxImap)
  await startSmtpStandIn(
    account,
    {
      onData(raw, { envelope: { mailFrom, rcptTo } }, done) {
        const from = mailFrom && mailFrom.address
        const envelope = { from, to: rcptTo.map(({ address }) => address) }
        mailCatcher.sendMail({ envelope, raw }).then(() => done(), done)
      },
    },
    BACKEND_PORTS.mailboxSmtp,
  )
}
