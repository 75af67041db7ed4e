import { formatCsvRows } from '@domain/dataTransfer/formatCsv'
import { planRowImport } from '@domain/dataTransfer/planRowImport'
import { resolveCountryNames } from '@functions/dataTransfer/resolveCountryNames'
import { assignColumn } from './memberColumns'
import { readMemberFile } from './readMemberFile'

const HEADER = 'Name,Email,Phone,Tags'
const FIRST_ROW = 'Chloé Lefèvre,chloe@example.net,+33612345678,"VIP, Press, Paris"'
const SECOND_ROW = 'Jonas Müller,jonas@example.org,,'
const CLEAN_FILE = `${HEADER}\n${FIRST_ROW}\n${SECOND_ROW}\n`
const SEMICOLON_FILE =
  'Name;Email;Phone;Tags\nChloé Lefèvre;chloe@example.net;+33612345678;VIP, Press, Paris\nJonas Müller;jonas@example.org;;\n'

function readText(text) {
  return readMemberFile(Buffer.from(text))
}

async function readProfiles(text) {
  const { rows } = await readText(text)
  return (await resolveCountryNames(rows)).map((row) => planRowImport(row, undefined, 'US').profile)
}

it.each([
  ['nothing unusual', CLEAN_FILE],
  ['semicolons', SEMICOLON_FILE],
  ['tabs', SEMICOLON_FILE.replaceAll(';', '\t')],
  ['a byte order mark', `\ufeff${CLEAN_FILE}`],
  ['CRLF line ends', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['CR line ends', CLEAN_FILE.replaceAll('\n', '\r')],
  ['mixed line ends', `${HEADER}\r\n${FIRST_ROW}\n${SECOND_ROW}`],
  ['other letter case in the header', CLEAN_FILE.replace(HEADER, 'NAME, e-mail ,phone,TAGS')],
  ['empty rows', `\n${HEADER}\n\n${FIRST_ROW}\n,,,\n${SECOND_ROW}\n \n`],
  ['a title', `Customers, March 2026\n\n${SEMICOLON_FILE}`],
  ['a title that names a column', `Email\n${CLEAN_FILE}`],
  ['a title with an open quotation mark', `"Best customers\n${CLEAN_FILE}`],
  ['Excel’s delimiter line', `sep=;\n${SEMICOLON_FILE}`],
  ['a repeated header', `${HEADER}\n${FIRST_ROW}\n${HEADER}\n${SECOND_ROW}`],
])('reads a file with %s', async (_, text) => {
  expect(await readProfiles(text)).toEqual([
    {
      name: 'Chloé Lefèvre',
      email: 'chloe@example.net',
      phone: '+33612345678',
      tags: ['VIP', 'Press', 'Paris'],
      notes: '',
    },
    { name: 'Jonas Müller', email: 'jonas@example.org', phone: null, tags: [], notes: '' },
  ])
})

it('reads Shopify’s customer export', async () => {
  const text = [
    'Customer ID,First Name,Last Name,Email,Accepts Email Marketing,Default Address Company,Default Address Address1,Default Address Address2,Default Address City,Default Address Province Code,Default Address Country Code,Default Address Zip,Default Address Phone,Phone,Accepts SMS Marketing,Total Spent,Total Orders,Note,Tax Exempt,Tags',
    `'501,Zoë,Hart,Zoe@Example.com,yes,,"4, Elm St",,Boston,MA,US,'02108,6175550100,'+16175550162,no,80.00,2,Gift wrap,no,"vip, gift"`,
    `'502,Ivo,Berg,ivo@example.com,no,,,,Berlin,,DE,'10115,'015123456789,,no,0.00,0,,no,`,
  ].join('\n')

  expect(await readProfiles(text)).toEqual([
    {
      name: 'Zoë Hart',
      email: 'zoe@example.com',
      phone: '+16175550162',
      tags: ['vip', 'gift'],
      notes: 'Gift wrap',
    },
    { name: 'Ivo Berg', email: 'ivo@example.com', phone: '+4915123456789', tags: [], notes: '' },
  ])
})

it('reads WooCommerce’s customer export', async () => {
  const text = [
    'Name,Username,"Last Active","Sign Up",Email,Orders,"Total Spend",AOV,"Country / Region",City,Region,"Postal Code"',
    '"Una Lind",ulind,2026-03-01T09:30:00,,una@example.com,2,59.90,29.95,SE,Malmö,,"211 20"',
  ].join('\n')

  expect(await readProfiles(text)).toEqual([
    { name: 'Una Lind', email: 'una@example.com', phone: null, tags: [], notes: '' },
  ])
})

it.each([
  ['Name,Surname', 'Una,Lind'],
  ['Vorname,Name', 'Una,Lind'],
  ['Name,First name', 'Una Lind,Una'],
  ['billing_last_name,billing_first_name', 'Lind,Una'],
])('joins the name from the columns %s', async (headings, cells) => {
  const { rows } = await readText(`Email,${headings}\nuna@example.com,${cells}`)

  expect(rows[0].name).toBe('Una Lind')
})

it.each([
  ['an unknown heading', 'Voornaam;Achternaam;Contactadres\nUna;Lind;una@example.com'],
  [
    'a label column beside it',
    'Name,E-mail 2 - Label,E-mail 2 - Value\nUna Lind,Work,una@example.com',
  ],
  ['a line break before it', 'Name,Street,Login\nUna Lind,"4 Elm St\nOslo",una@example.com'],
  ['a misleading Email column', 'Name,Email,Login\nUna Lind,yes,una@example.com'],
  ['a first row without an address', 'Name,Login\nIvo Berg,\nUna Lind,una@example.com'],
  ['an address in the title', 'me@example.com\n\nName,Login\nUna Lind,una@example.com'],
  ['a repeated header', 'Name,Login\nName,Login\nUna Lind,una@example.com'],
])('finds the email column by its content despite %s', async (_, text) => {
  expect(await readProfiles(text)).toMatchObject([{ name: 'Una Lind', email: 'una@example.com' }])
})

it('reads every row of a file without a header, with the chosen columns', async () => {
  const bytes = Buffer.from('ivo@example.com,\nuna@example.com,Una Lind')
  const { header } = await readMemberFile(bytes)

  const { rows } = await readMemberFile(bytes, assignColumn(header.columns, 1, 'name'))

  expect(rows).toMatchObject([
    { email: 'ivo@example.com', name: '' },
    { email: 'una@example.com', name: 'Una Lind' },
  ])
})

it('refuses columns without an email column', async () => {
  await expect(readMemberFile(Buffer.from(CLEAN_FILE), [])).rejects.toThrow('Choose Email')
})

it.each(['United Kingdom', 'UK', 'GBR', 'England', 'Royaume-Uni', 'United Kingdom (UK)'])(
  'reads a national phone number in the country %s',
  async (country) => {
    const [profile] = await readProfiles(
      `Email,Phone,Country\nuna@example.com,020 7946 0958,${country}`,
    )

    expect(profile.phone).toBe('+442079460958')
  },
)

it.each(['"""Press"",""Fair 2026"""', 'Press ::: Fair 2026'])(
  'splits the tags %s',
  async (cell) => {
    const [profile] = await readProfiles(`Email,Tags\nuna@example.com,${cell}`)

    expect(profile.tags).toEqual(['Press', 'Fair 2026'])
  },
)

it('gives each skipped row its line number and a reason', async () => {
  const { skippedResults } = await readText(
    [
      'My customers',
      'Name,Email,Notes',
      'Ann,ann@example.com,"Two\nlines"',
      '',
      'Bob,,',
      'Cy,cy@example,',
      'Ann again,ANN@example.com,',
      'Dee,dee@example.com,Likes red, and blue',
      'Ren\ufffde,renee@example.com,',
    ].join('\n'),
  )

  expect(skippedResults.map(({ lineNumber, reason }) => [lineNumber, reason])).toEqual([
    [6, 'No email address'],
    [7, 'Not a valid email address'],
    [8, 'Same email address as line 3'],
    [9, 'More cells than there are column names'],
    [10, 'Has characters that cannot be read'],
  ])
})

it.each([
  ['in Windows-1252', Buffer.from(CLEAN_FILE, 'latin1'), 'save it as “CSV UTF-8”'],
  ['in UTF-16', Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le'), 'save it as “CSV UTF-8”'],
  ['without content', '', 'No Email column was found'],
  ['without addresses', 'Name,Phone\nUna Lind,555', 'No Email column was found'],
  ['without rows', HEADER, 'no rows below its column names'],
  [
    'with an unclosed cell',
    `${HEADER}\n"${SECOND_ROW}\n${FIRST_ROW}`,
    'Line 2 has a quotation mark',
  ],
  ['with two tables', `${CLEAN_FILE}\nTags,Email,Name`, 'Line 5 starts a second table'],
  ['with 50,001 rows', `Email${'\na@example.com'.repeat(50_001)}`, 'more than 50,000 rows'],
])('refuses a file %s', async (_, content, expectedMessage) => {
  await expect(readText(content)).rejects.toThrow(expectedMessage)
})

it('reads 50,000 rows intact across chunk boundaries', async () => {
  const cells = Array.from({ length: 50_000 }, (_, index) => [
    `m${index}@example.com`,
    `Zoë "${index}",\n東京`,
  ])

  const { rows } = await readText(formatCsvRows([['Email', 'Notes'], ...cells]))

  expect(rows.map(({ email, notes }) => [email, notes])).toEqual(cells)
  expect(rows.at(-1).lineNumber).toBe(100_000)
})
