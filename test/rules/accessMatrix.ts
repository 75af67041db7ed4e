import { CLIENT_COLLECTION_NAMES } from '../support/collectionNames'
import { ACCESS_TABLE } from './accessTable'
import { listAllowedActors, runQuery, storeDocuments } from './rulesEnvironment'

export function defineAccessMatrixTests() {
  beforeAll(() =>
    storeDocuments({
      'conversations/memberChat': { businessId: 'shop', kind: 'member', participantIds: [] },
    }),
  )

  it('has a row for each collection of the app, and for the connection secrets', () => {
    expect(ACCESS_TABLE.map(({ name }) => name)).toEqual(
      expect.arrayContaining([...CLIENT_COLLECTION_NAMES, 'connectionSecrets']),
    )
  })

  it.each(ACCESS_TABLE)('allows each operation on $name to its actors only', async (row) => {
    const path = `${row.name}/${row.id}`
    const create = await listAllowedActors((client) => client.doc(path).set(row.data))
    await storeDocuments({ [path]: row.data })

    expect({
      create,
      get: await listAllowedActors((client) => client.doc(path).get()),
      list: await listAllowedActors((client) => runQuery(client, row.name, row.filters)),
      listUnfiltered: await listAllowedActors((client) => runQuery(client, row.name, [])),
      update: await listAllowedActors((client) => client.doc(path).update(row.data)),
      delete: await listAllowedActors((client) => client.doc(path).delete()),
    }).toEqual({ ...row.allowed, listUnfiltered: [] })
  })
}
