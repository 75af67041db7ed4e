import { strFromU8, unzipSync } from 'fflate'
import { writePersonalDataArchive } from '@/services/dataTransfer/writePersonalDataArchive'
import { setUpLoopbackServer } from '../support/isolatedShop'
import { createShopWithPerson, OTHER, PERSON, receiveEverything } from '../support/personalData'

const server = setUpLoopbackServer()

it('exports each of the person’s records and files once, across pages', async () => {
  const shop = await createShopWithPerson(server)
  await receiveEverything(shop)
  await shop.duplicateFirstRecord('ticketMessages', 250)
  await shop.duplicateFirstRecord('orders', 250)
  await shop.sendOrder({ customer: OTHER })
  await shop.sendMail({ from: OTHER.email })
  const pagePaths = []
  async function runAction(_, { type }, payload) {
    const page = await shop.runAction(type, payload)
    pagePaths.push(...page.files.map(({ path }) => path))
    return page
  }
  const chunks = []

  await writePersonalDataArchive(
    { session: { runAction }, signal: new AbortController().signal },
    {
      memberId: 'person',
      readAttachment: ({ id }) => server.attachmentStore.read(`${shop.id}/attachments/${id}`),
    },
    (bytes) => chunks.push(bytes),
  )

  const files = unzipSync(Buffer.concat(chunks))
  const readFiles = (pattern) =>
    Object.keys(files)
      .filter((path) => pattern.test(path))
      .map((path) => strFromU8(files[path]))
  expect(pagePaths).toEqual([...new Set(pagePaths)])
  expect(JSON.parse(readFiles(/^member.json/)[0])).toMatchObject({
    ...PERSON,
    notes: 'Peanut allergy',
  })
  expect(readFiles(/^orders/)).toHaveLength(251)
  expect(readFiles(/^tickets\/.+\//)).toHaveLength(252)
  expect(readFiles(/note.txt$/)).toEqual(['Peanut allergy', 'Peanut allergy'])
  expect(readFiles(/./).join()).not.toContain(OTHER.email)
})
