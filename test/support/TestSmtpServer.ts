import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { LOOPBACK_HOST } from '@dev/addresses'

/** An SMTP server with faults that the mail catcher cannot produce. */
export class TestSmtpServer {
  /** Each accepted mail as `{ recipients, source, mail }`. */
  deliveries = []
  refusedRecipients = []
  /** Closes the connection after the message instead of confirming it. */
  dropsConfirmation = false
  /** Awaited after a message has arrived and before it is confirmed. */
  beforeConfirmation = async () => undefined
  #port = 0
  #server
  #sockets = new Set()

  /** The payload of `saveConnection`. */
  get settings() {
    const credentials = { username: 'shop', password: 'smtp-password' }
    return { kind: 'smtp', host: LOOPBACK_HOST, port: this.#port, security: 'none', ...credentials }
  }

  /** After `stop`, it listens on the same port again. */
  async start() {
    this.#server = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      disableReverseLookup: true,
      onAuth: ({ username, password }, _, done) =>
        done(password === this.settings.password ? null : new Error('Denied'), { user: username }),
      onRcptTo: ({ address }, _, done) =>
        done(this.refusedRecipients.includes(address) ? new Error('No such user') : null),
      onData: (stream, { envelope }, done) => this.#receiveMail(stream, envelope).then(done, done),
    })
    this.#server.server.on('connection', (socket) => this.#sockets.add(socket))
    this.#server.on('error', () => undefined)
    await new Promise((resolve) => this.#server.listen(this.#port, LOOPBACK_HOST, resolve))
    this.#port = this.#server.server.address().port
  }

  stop() {
    this.#closeSockets()
    return new Promise((resolve) => this.#server.close(resolve))
  }

  async #receiveMail(stream, envelope) {
    const source = Buffer.concat(await stream.toArray()).toString()
    const recipients = envelope.rcptTo.map(({ address }) => address)
    this.deliveries.push({ recipients, source, mail: await simpleParser(source) })
    await this.beforeConfirmation()
    if (this.dropsConfirmation) this.#closeSockets()
  }

  #closeSockets() {
    for (const socket of this.#sockets) socket.destroy()
  }
}
