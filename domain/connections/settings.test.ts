import { connectionSettingsSchema, shopUrlSchema } from './settings'

it.each([
  ['Shop.Example', 'https://shop.example'],
  [' https://shop.example/ ', 'https://shop.example'],
  ['https://shop.example/Store/wp-admin/admin.php?page=wc-orders', 'https://shop.example/Store'],
  ['shop.example/?utm_source=mail', 'https://shop.example'],
  ['https://shop.example/wp-json/wc/v3', 'https://shop.example'],
  ['wp-admin.example', 'https://wp-admin.example'],
])('reads the shop address %j', (text, expected) => {
  expect(shopUrlSchema.parse(text)).toBe(expected)
})

it.each(['', 'my shop', 'ftp://shop.example', 'https://admin:secret@shop.example'])(
  'rejects the shop address %j',
  (text) => {
    expect(shopUrlSchema.safeParse(text).success).toBe(false)
  },
)

it.each([
  [{}, ['secret']],
  [{ secret: 'short' }, ['secret']],
  [{ secret: 'long-enough' }, []],
  [{ baseUrl: 'shop.example' }, ['consumerKey', 'consumerSecret']],
  [{ consumerKey: 'ck_1', consumerSecret: 'cs_1' }, ['baseUrl']],
  [{ baseUrl: 'shop.example', consumerKey: 'ck_1', consumerSecret: 'cs_1' }, []],
])('finds in the WooCommerce settings %j the invalid fields %j', (settings, expected) => {
  const { error } = connectionSettingsSchema.safeParse({ kind: 'woocommerce', ...settings })

  expect(error?.issues.flatMap(({ path }) => path) ?? []).toEqual(expected)
})
