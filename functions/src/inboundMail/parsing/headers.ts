import type { AddressObject, EmailAddress, ParsedMail } from 'mailparser'
import { normalizeEmail } from '@domain/core/values/email'
import { collapseWhitespace, MAX_NAME_LENGTH, truncateText } from '@domain/core/values/text'
import { isValidAddress } from '@domain/mail/replyAddresses'

const MAX_ADDRESS_LENGTH = 320
/** Printable ASCII between angle brackets, so that an id is safe to repeat in an outgoing header. */
const MESSAGE_ID_PATTERN = /<[!-;=?-~]{1,300}>/g

export interface Mailbox {
  /** In lower case, and not necessarily valid. */
  address: string
  name: string
}

/** The unfolded, undecoded value of the first header called `name`. */
export function getHeader(mail: ParsedMail, name: string): string | undefined {
  const [value] = listRawValues(mail, name)
  return value && collapseWhitespace(value)
}

function listRawValues({ headerLines }: ParsedMail, name: string): string[] {
  const expectedKey = name.toLowerCase()
  return headerLines
    .filter(({ key }) => key === expectedKey)
    .map(({ line }) => line.slice(line.indexOf(':') + 1))
}

/** The mailboxes of an address header, with groups expanded. */
export function listMailboxes(header: AddressObject | AddressObject[] = []): Mailbox[] {
  return [header]
    .flat()
    .flatMap(({ value }) => value)
    .flatMap((entry): EmailAddress[] => entry.group ?? [entry])
    .map(({ address = '', name }) => ({
      address: truncateText(normalizeEmail(collapseWhitespace(address)), MAX_ADDRESS_LENGTH),
      name: truncateText(collapseWhitespace(name), MAX_NAME_LENGTH),
    }))
}

/** The valid mailboxes of the address lists `values`. */
export async function parseMailboxes(values: string[]): Promise<Mailbox[]> {
  const { parseAddressHeader } = await import('mailparser')
  return listMailboxes(parseAddressHeader(values)).filter(({ address }) => isValidAddress(address))
}

/** The valid mailboxes of every header that has one of `names`, in the order of `names`. */
export function listHeaderMailboxes(mail: ParsedMail, names: string[]): Promise<Mailbox[]> {
  const values = names.flatMap((name) => listRawValues(mail, name))
  return parseMailboxes(values.map((value) => Buffer.from(value, 'latin1').toString()))
}

export function listAddresses(header: AddressObject | AddressObject[] | undefined): string[] {
  const addresses = listMailboxes(header).map(({ address }) => address)
  return [...new Set(addresses)].filter((address) => address !== '')
}

export function listMessageIds(header: string | string[] = []): string[] {
  return [header].flat().join(' ').match(MESSAGE_ID_PATTERN) ?? []
}
