const HEADERS = 'From: ana@example.com\nTo: support@shop.example\nSubject: Order\n'

export function buildTypedMail(contentType, body) {
  return Buffer.from(`${HEADERS}Content-Type: ${contentType}\n\n${body}`)
}

/** Each of `parts` is its headers, a blank line and its content. */
export function joinMimeParts(boundary, parts) {
  return `${parts.map((part) => `--${boundary}\n${part}\n`).join('')}--${boundary}--\n`
}

export function buildMultipartMail(parts) {
  return buildTypedMail('multipart/mixed; boundary=outer', joinMimeParts('outer', parts))
}

function encodeInteger(value, byteCount) {
  const bytes = Buffer.alloc(byteCount)
  bytes.writeUIntLE(value, 0, byteCount)
  return bytes
}

/** A `winmail.dat` of `[id, value]` attributes. A string value is written as Latin-1 bytes. */
export function buildTnef(attributes) {
  const records = attributes.flatMap(([id, value]) => [
    ...[encodeInteger(1, 1), encodeInteger(id, 4), encodeInteger(value.length, 4)],
    ...[Buffer.from(value, 'latin1'), encodeInteger(0, 2)],
  ])
  return Buffer.concat([encodeInteger(0x223e9f78, 4), encodeInteger(1, 2), ...records])
}

/** The value of a TNEF attribute that holds the one Unicode property `id`. */
export function buildTnefProperty(id, text) {
  const value = Buffer.from(`${text}\0`, 'utf16le')
  return Buffer.concat([
    ...[encodeInteger(1, 4), encodeInteger(0x1f, 2), encodeInteger(id, 2)],
    ...[encodeInteger(1, 4), encodeInteger(value.length, 4), value, Buffer.alloc(value.length % 4)],
  ])
}

export function buildTnefPart(tnef) {
  const headers = 'Content-Type: application/ms-tnef; name=winmail.dat'
  return `${headers}\nContent-Transfer-Encoding: base64\n\n${tnef.toString('base64')}`
}

export const FORWARD_TEXT = `Can you look at this?

---------- Forwarded message ---------
From: Bob Stone <bob@example.com>
Date: Mon, 4 Jan 2027 at 10:00
Subject: Missing saucer
To: <hello@shop.example>

One saucer is missing.`
