import { screen } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import * as ImagePicker from 'expo-image-picker'
import { waitUntil } from '@dev/waitUntil'
import * as sharing from '@/services/shareFile'
import { createTestBusiness } from '../support/builders'
import { pressAlertButton, openSection, pressControl } from '../support/interactions'
import { waitForMail } from '../support/mailCatcher'
import { mockFileTransfers, mockPickedFiles, mockPickedPhoto } from '../support/phoneFiles'
import { launchIntoBusiness } from '../support/TestPhone'
import { createTestTicket, deliverCustomerReply } from '../support/tickets'
import { openReplyComposer, openTicket } from '../support/ticketScreens'

const LABEL_FILE = { name: 'label.pdf', mimeType: 'application/pdf', content: 'label bytes' }

let business
let ticket
let phone

beforeEach(async () => {
  mockFileTransfers()
  business = await createTestBusiness()
  ticket = await createTestTicket(business)
  phone = await launchIntoBusiness(business.owner)
  await openReplyComposer()
})

async function attachFiles(files) {
  mockPickedFiles(files)
  await pressControl('Attach')
  await pressControl('Choose files')
}

it('sends a reply with a file that was queued offline before a restart', async () => {
  await attachFiles([LABEL_FILE])
  await screen.findByText('label.pdf')
  await phone.goOffline()
  await pressControl('Send')
  await screen.findByText('Queued until you are back online')
  await phone.restart()
  await openSection('Support', 'Tickets')
  await pressControl('Pending', 'radio')
  await openTicket()
  expect(await screen.findByRole('button', { name: 'Open label.pdf' })).toBeOnTheScreen()

  await phone.goOnline()

  expect((await waitForMail(ticket.customerEmail)).attachments).toHaveLength(1)
})

it('shows the progress of an upload', async () => {
  File.prototype.upload.mockImplementation((_, { onProgress }) => {
    onProgress({ bytesSent: 4, totalBytes: 10 })
    return new Promise(() => undefined)
  })
  await attachFiles([{ name: 'digits.txt', content: '0123456789' }])
  await screen.findByText('digits.txt')

  await pressControl('Send')

  expect(await screen.findByText('Uploading 40%')).toBeOnTheScreen()
})

it('refuses a file over 20 MB and keeps the others', async () => {
  await attachFiles([{ name: 'film.mov', content: Buffer.alloc(20 * 1024 * 1024 + 1) }, LABEL_FILE])

  expect(await screen.findByText('“film.mov” is larger than 20 MB.')).toBeOnTheScreen()
  expect(await screen.findByRole('button', { name: /^Remove / })).toHaveAccessibleName(
    'Remove label.pdf',
  )
})

it('attaches only the first 10 files', async () => {
  await attachFiles(Array(11).fill(LABEL_FILE))

  expect(await screen.findByText('A message can have at most 10 attachments.')).toBeOnTheScreen()
  expect(await screen.findAllByText('label.pdf')).toHaveLength(10)
})

it('offers the file picker when the camera permission is denied', async () => {
  jest.spyOn(ImagePicker, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: false })
  mockPickedFiles([LABEL_FILE])

  await pressControl('Attach')
  await pressControl('Take a photo')
  await pressAlertButton('Choose files')

  expect(await screen.findByText('label.pdf')).toBeOnTheScreen()
})

it('shrinks a photo and previews it', async () => {
  const { resize } = mockPickedPhoto('IMG_0001.HEIC')

  await pressControl('Attach')
  await pressControl('Choose photos')
  await pressControl('Open IMG_0001.jpg')

  expect(await screen.findByRole('heading', { name: 'IMG_0001.jpg' })).toBeOnTheScreen()
  expect(resize).toHaveBeenCalledWith({ width: 2048 })
})

it('downloads a received file for the share sheet', async () => {
  const openShareSheet = jest.spyOn(sharing, 'openShareSheet').mockResolvedValue()
  const attachments = [{ filename: 'receipt.pdf', content: 'receipt bytes' }]
  await deliverCustomerReply(business, ticket, { attachments })

  await pressControl('Open receipt.pdf')

  const [file, mime] = await waitUntil(() => openShareSheet.mock.lastCall)
  expect([await file.text(), mime]).toEqual(['receipt bytes', 'application/pdf'])
})
