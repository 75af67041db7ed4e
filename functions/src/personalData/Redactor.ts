import { createPhonePattern } from '@domain/core/values/phone'
import type { Person } from './person'

const PLACEHOLDER = '[erased]'
/** A script without letter case may have no spaces either, so it sets no word boundary. */
const WORD_CHARACTER = String.raw`[\p{LC}\p{N}]`

function createTextPattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&').replace(/\s+/g, '\\s+')
}

/** Finds and replaces a person's details in every string of a JSON value. */
export class Redactor {
  private readonly pattern: RegExp

  constructor({ emails = [], phones = [], names = [], streets = [] }: Partial<Person>) {
    const patterns = [
      ...emails.map((email) => String.raw`(?<![\w.+-])${createTextPattern(email)}(?![\w-]|\.\w)`),
      ...phones.map(createPhonePattern),
      ...[...streets, ...names]
        .sort((first, second) => second.length - first.length)
        .map((text) => `(?<!${WORD_CHARACTER})${createTextPattern(text)}(?!${WORD_CHARACTER})`),
    ]
    // An empty negative lookahead matches nothing.
    this.pattern = new RegExp(patterns.join('|') || '(?!)', 'giu')
  }

  isFoundIn(value: unknown): boolean {
    if (typeof value === 'string') return value.search(this.pattern) >= 0
    return Object.values(value ?? {}).some((entry) => this.isFoundIn(entry))
  }

  /** An array loses each entry that is nothing but a detail, such as a recipient. */
  redact<Value>(value: Value): Value {
    return JSON.parse(JSON.stringify(value), (_, entry: unknown) => {
      if (Array.isArray(entry)) return entry.filter((item) => item !== PLACEHOLDER)
      return typeof entry === 'string' ? entry.replace(this.pattern, PLACEHOLDER) : entry
    })
  }
}

export interface Redactors {
  /** Email addresses and phone numbers, which mean the person wherever they are. */
  contact: Redactor
  /** Also full names and streets. */
  identity: Redactor
  /** Also each word of a name, for a text that is known to be about the person. */
  subject: Redactor
}

/** `sharedValues` are those of the person's details that someone else has too. */
export function createRedactors(person: Person, sharedValues: string[]): Redactors {
  const omitShared = (values: string[]): string[] =>
    values.filter((value) => !sharedValues.includes(value))
  const contactDetails = { emails: person.emails, phones: omitShared(person.phones) }
  const fullNames = person.names.filter((name) => / |^\p{Lo}{3}/u.test(name))
  const nameWords = person.names.flatMap((name) => name.match(/\p{L}{2,}/gu) ?? [])
  return {
    contact: new Redactor(contactDetails),
    identity: new Redactor({
      ...contactDetails,
      names: omitShared(fullNames),
      streets: omitShared(person.streets),
    }),
    subject: new Redactor({ ...person, names: [...person.names, ...nameWords] }),
  }
}
