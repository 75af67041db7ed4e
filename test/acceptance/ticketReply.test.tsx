import { screen } from '@testing-library/react-native'
import { MAIL_CATCHER_ORIGIN } from '@dev/addresses'
import { fetchLocal } from '@dev/client/fetchLocal'
import { createTestBusiness, createTestEmail } from '../support/builders'
import { fillField, pressControl } from '../support/interactions'
import { waitForMail } from '../support/mailCatcher'
import { mockFileTransfers, mockPickedPhoto, SHRUNK_PHOTO_BYTES } from '../support/phoneFiles'
import { createTestSavedReply } from '../support/savedReplies'
import { launchIntoBusiness } from '../support/TestPhone'
import { createTestTicket } from '../support/tickets'
import { openReplyComposer } from '../support/ticketScreens'

async function downloadFirstAttachment({ id, attachments: [{ generatedFileName }] }) {
  const url = `${MAIL_CATCHER_ORIGIN}/api/email/${id}/attachment/${generatedFileName}`
  return Buffer.from(await (await fetchLocal(url)).arrayBuffer())
}

it('delivers a reply with Cc, a photo and a saved reply', async () => {
  mockFileTransfers()
  mockPickedPhoto('IMG_0001.HEIC')
  const business = await createTestBusiness()
  const ticket = await createTestTicket(business)
  const body = 'Hi {{customer}}, a new one ships today. {{agent}}, {{business}}'
  await createTestSavedReply(business, { title: 'Replacement', body })
  const ccAddress = createTestEmail('courier')
  await launchIntoBusiness(business.owner)
  await openReplyComposer()

  await pressControl('Recipients')
  await fillField('Cc', `"Courier, Claims" <${ccAddress}>`)
  await pressControl('Saved replies')
  await pressControl('Replacement')
  await pressControl('Attach')
  await pressControl('Choose photos')
  await screen.findByText('IMG_0001.jpg')
  await pressControl('Send')

  const expectedText = 'Hi Casey, a new one ships today. Olive Owner, Test Shop'
  await screen.findByText('Sent')
  expect(screen.getByText(expectedText)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Open IMG_0001.jpg' })).toBeOnTheScreen()
  const mail = await waitForMail(ccAddress)
  expect(mail).toMatchObject({
    to: [{ address: ticket.customerEmail }],
    cc: [{ address: ccAddress }],
    text: expect.stringContaining(expectedText),
  })
  expect(await downloadFirstAttachment(mail)).toEqual(SHRUNK_PHOTO_BYTES)
})
