import { extractReplyText } from './extractReplyText'

const NEW_MAIL = { subject: 'Order', references: [] }
const REPLY = { subject: 'Re: Order', references: ['<1@shop.example>'] }
const ATTRIBUTION = 'On Mon, 4 Jan 2027 at 10:00, Shop <hello@shop.example> wrote:'
const OUTLOOK_HEADERS = 'From: Shop <hello@shop.example>\nSent: Monday\nTo: Ana\nSubject: Order'

it.each([
  ['an attribution', `${ATTRIBUTION}\n> Red?`],
  [
    'a wrapped attribution',
    'On Jan 4, 2027 at 2:07 PM Shop <\nhello@shop.example> wrote:\n\n> Red?',
  ],
  ['a German attribution', 'Am 04.01.2027 um 10:00 schrieb Shop:\n> Rot?'],
  ['a French attribution', 'Le lun. 4 janv. 2027, Shop a écrit :\n> Rouge ?'],
  [
    'a Russian attribution',
    '04.01.2027 10:00 пользователь Shop <\nhello@shop.example> написал:\n> ?',
  ],
  ['a Japanese attribution', '2027年1月4日(月) 10:00 Shop <hello@shop.example>:\n> 赤?'],
  ['an attribution inside the quote', `> ${ATTRIBUTION}\n>\n> Red?`],
  ['headers inside the quote', '> Subject: Order\n> From: hello@shop.example\n>\n> Red?'],
  ['Outlook’s headers', `________________________________\n${OUTLOOK_HEADERS}\n\nRed?`],
  ['an Original Message rule', `-----Original Message-----\n${OUTLOOK_HEADERS}\n\nRed?`],
  ['German headers', 'Von: Shop\nGesendet: Montag\nAn: Ana\nBetreff: Order\n\nRot?'],
])('collapses history that starts with %s', (_, history) => {
  expect(extractReplyText(`Yes.\n${history}`, NEW_MAIL)).toBe('Yes.')
})

it.each([
  ['a postscript below a greeting', 'Fine\n\nBest regards,\nAna\n\nP.S. cancel my order'],
  ['a signature', 'Fine\n-- \nAna\nCancel my order'],
  ['a sentence that starts like a signature', 'Hi\n\nSent from my home, it has tracking 9.'],
  ['a rule', 'Hi\n________________________________\nCancel my order'],
  ['a comparison', 'How many broke?\n>10 mugs'],
  ['a change of address', 'Please change it\n\nFrom: 1 Elm Road\nTo: 2 Oak Road'],
  [
    'a forwarded mail',
    `Look\n\n---------- Forwarded message ---------\n${OUTLOOK_HEADERS}\n\nLost`,
  ],
  ['answers that are announced within the quote', `See below\n\n${OUTLOOK_HEADERS}\n\nRed? NO`],
  ['a postscript below Outlook’s history', `Fine\n\n${OUTLOOK_HEADERS}\n\nRed?\n\nP.S. cancel it`],
  ['an answer below headers and a quote', `Hi\n\n${OUTLOOK_HEADERS}\n\n> Red?\nCancel it`],
  ['nothing but a quote', `${ATTRIBUTION}\n> Red?`],
])('keeps %s', (_, text) => {
  expect(extractReplyText(text, REPLY)).toBe(text)
})

it.each([
  [
    'the fields of a contact form',
    'New enquiry\n\nFrom: Ana\nDate: Monday\nSubject: Size\n\nToo big',
  ],
  ['a quote of a web page', 'Your site says\n> Free returns'],
])('keeps %s in a mail that is no reply', (_, text) => {
  expect(extractReplyText(text, NEW_MAIL)).toBe(text)
})

it('keeps answers between and below quotes', () => {
  const text = `${ATTRIBUTION}\n> Red?\nNo.\n> Large?\nYes.\nP.S. Cancel the lid.`

  expect(extractReplyText(text, REPLY)).toBe('No.\nYes.\nP.S. Cancel the lid.')
})

it('keeps a sentence that shares its line with the attribution', () => {
  const line = `On 5 Jan I move, so cancel it. ${ATTRIBUTION}`

  expect(extractReplyText(`Hi\n${line}\n> Red?`, REPLY)).toBe(`Hi\n${line}`)
})

it('keeps a dated sentence above an attribution without a date', () => {
  const text = 'Hi\nOn 5 Jan I move, so cancel it\nShop wrote:'

  expect(extractReplyText(`${text}\n> Red?`, REPLY)).toBe(text)
})

it('keeps the mail that a customer forwards from Outlook', () => {
  const text = `Look\n\n${OUTLOOK_HEADERS}\n\nYour parcel is lost.`

  expect(extractReplyText(text, { ...REPLY, subject: 'FW: Order' })).toBe(text)
})
