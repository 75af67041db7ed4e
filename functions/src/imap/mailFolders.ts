import type { ListResponse } from 'imapflow'

const MAX_FOLDER_COUNT = 200
const UNREAD_SPECIAL_USES = ['\\Drafts', '\\Junk', '\\Trash', '\\Flagged', '\\Important']
/** Exchange lists these beside the mail folders. */
const GROUPWARE_FOLDERS = [
  ...['Calendar', 'Contacts', 'Conversation History', 'Journal', 'Notes', 'Outbox'],
  ...['RSS Feeds', 'Sync Issues', 'Tasks'],
]

export type FolderRole = 'inbox' | 'other' | 'sent'

export interface MailFolder {
  path: string
  role: FolderRole
}

/** The folders that can hold new mail or replies: INBOX first, and Sent last. */
export function selectMailFolders(entries: ListResponse[]): MailFolder[] {
  const paths = new Set(entries.map(({ path }) => path))
  const unreadPaths = [
    ...(paths.has('Calendar') && paths.has('Contacts') ? GROUPWARE_FOLDERS : []),
    ...entries
      .filter(({ specialUse = '' }) => UNREAD_SPECIAL_USES.includes(specialUse))
      .map(({ path }) => path),
  ]
  const sentEntry = entries.find(({ specialUse }) => specialUse === '\\Sent')
  const otherEntries = entries
    .filter((entry) => entry.path !== 'INBOX' && entry !== sentEntry)
    .filter(({ flags }) => !flags.has('\\Noselect') && !flags.has('\\NonExistent'))
    .filter(({ path, delimiter }) =>
      unreadPaths.every((root) => path !== root && !path.startsWith(root + delimiter)),
    )
    .sort((first, second) => Number(!first.specialUse) - Number(!second.specialUse))
  // Where folders are labels, this one holds every mail once.
  const allEntry = otherEntries.find(({ specialUse }) => specialUse === '\\All')

  return [
    { path: 'INBOX', role: 'inbox' },
    ...(allEntry ? [allEntry] : otherEntries.slice(0, MAX_FOLDER_COUNT)).map(
      ({ path }): MailFolder => ({ path, role: 'other' }),
    ),
    ...(sentEntry ? [{ path: sentEntry.path, role: 'sent' } as const] : []),
  ]
}
