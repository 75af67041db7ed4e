import { consumeTransferQuota, DAILY_TRANSFER_LIMITS } from '@functions/core/limits/transferQuota'
import { createIsolatedShop, OWNER, setUpLoopbackServer } from '../support/isolatedShop'

const MAIL_SERVER = {
  host: 'mail.example.com',
  port: 993,
  security: 'tls',
  username: 'a',
  password: 'b',
}
const SECRET = 'a-long-webhook-secret'
const AS_UNVERIFIED = { caller: { ...OWNER, isEmailVerified: false } }

const server = setUpLoopbackServer()

describe('an unverified owner', () => {
  it.each([
    { kind: 'imap', ...MAIL_SERVER },
    { kind: 'smtp', ...MAIL_SERVER },
    { kind: 'ai', baseUrl: 'https://ai.example.com/v1', model: 'small', apiKey: '' },
    { kind: 'storefront', secret: SECRET, actionUrl: 'https://shop.example.com/actions' },
    {
      kind: 'woocommerce',
      secret: SECRET,
      baseUrl: 'https://shop.example.com',
      consumerKey: 'ck_1',
      consumerSecret: 'cs_1',
    },
  ])('cannot connect an outside server of kind $kind', async (settings) => {
    const shop = await createIsolatedShop(server)

    await expect(shop.runCommand('saveConnection', settings, AS_UNVERIFIED)).rejects.toThrow(
      'Verify your email',
    )
  })

  it('can receive webhooks', async () => {
    const shop = await createIsolatedShop(server)

    await shop.runCommand('saveConnection', { kind: 'shopify', secret: SECRET }, AS_UNVERIFIED)

    expect(await shop.readConnection('shopify')).toBeDefined()
  })
})

it('connects 20 mailboxes for one owner, also if the last ones are saved at once', async () => {
  const connectMailbox = (shop) =>
    shop.runCommand('saveConnection', { kind: 'imap', ...MAIL_SERVER })
  for (let index = 0; index < 19; index++) await connectMailbox(await createIsolatedShop(server))
  const lastShops = [await createIsolatedShop(server), await createIsolatedShop(server)]

  const results = await Promise.allSettled(lastShops.map(connectMailbox))

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['resource-exhausted'])
})

describe('an owner whose first business has used the day’s uploads', () => {
  let otherShop

  beforeEach(async () => {
    const shop = await createIsolatedShop(server)
    otherShop = await createIsolatedShop(server)
    await consumeTransferQuota(
      server.firestore,
      shop.id,
      'staffUpload',
      DAILY_TRANSFER_LIMITS.staffUpload.maxBytes,
    )
  })

  it('cannot upload in another business', async () => {
    await expect(
      consumeTransferQuota(server.firestore, otherShop.id, 'staffUpload', 1),
    ).rejects.toThrow('Today’s limit of 2 GB of uploads has been reached. Try again tomorrow.')
  })

  it('still receives customers’ files', async () => {
    await expect(
      consumeTransferQuota(server.firestore, otherShop.id, 'customerUpload', 1),
    ).resolves.toBeUndefined()
  })
})
