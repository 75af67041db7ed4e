import { selectMailFolders } from './mailFolders'

function selectPaths(specialUsesByPath) {
  const entries = Object.entries(specialUsesByPath).map(([path, flag]) => ({
    path,
    delimiter: '/',
    flags: new Set([flag]),
    specialUse: flag === '\\Noselect' ? undefined : flag,
  }))
  return selectMailFolders(entries).map(({ path }) => path)
}

it('reads every folder but Drafts, Junk, Trash and what is inside them', () => {
  expect(
    selectPaths({
      INBOX: '\\Inbox',
      Sent: '\\Sent',
      Drafts: '\\Drafts',
      Junk: '\\Junk',
      Trash: '\\Trash',
      'Trash/2020': undefined,
      Suppliers: undefined,
      Archive: '\\Archive',
    }),
  ).toEqual(['INBOX', 'Archive', 'Suppliers', 'Sent'])
})

it('reads the folder of all mail instead of each label', () => {
  expect(
    selectPaths({
      INBOX: '\\Inbox',
      Labels: '\\Noselect',
      'Labels/All Mail': '\\All',
      'Labels/Sent Mail': '\\Sent',
      Suppliers: undefined,
    }),
  ).toEqual(['INBOX', 'Labels/All Mail', 'Labels/Sent Mail'])
})

it.each([
  [{ Calendar: undefined, Contacts: undefined, Tasks: undefined }, ['INBOX']],
  [{ Tasks: undefined }, ['INBOX', 'Tasks']],
])('skips groupware folders only on a groupware server', (folders, expectedPaths) => {
  expect(selectPaths(folders)).toEqual(expectedPaths)
})
