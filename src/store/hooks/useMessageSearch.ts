import { useMemo, useState } from 'react'
import type { Collection } from '@domain/core/records/collection'
import { searchMessages, threadCollectionNameSchema } from '@domain/search/actions'
import { useBusiness } from './useBusiness'
import type { ListState } from './useRecordList'
import { useRequest } from './useRequest'
import { useSession } from './useSession'

/** The matching part of a message, if the server has it, for each matching thread. */
export type ExcerptsById = ReadonlyMap<string, string | null>

interface MessageSearch extends Omit<ListState<unknown>, 'records'> {
  excerptsById: ExcerptsById
}

interface EarlierPages {
  text: string
  nextCursor: string
  excerptsById: ExcerptsById
}

/** Loads the threads whose messages match `text` into the cache. Other collections have none. */
export function useMessageSearch(collection: Collection, text: string): MessageSearch {
  const session = useSession()
  const businessId = useBusiness().id
  const [earlierPages, setEarlierPages] = useState<EarlierPages>()
  if (earlierPages && earlierPages.text !== text) setEarlierPages(undefined)
  const cursor = earlierPages?.nextCursor

  const sendRequest = useMemo(() => {
    const collectionName = threadCollectionNameSchema.options.find(
      (name) => name === collection.name,
    )
    if (!collectionName || text === '') return undefined
    return async () => {
      const payload = { collectionName, text, cursor }
      const page = await session.runAction(businessId, searchMessages, payload)
      // A thread that only a newer release can read is skipped.
      const matches = page.matches.flatMap(({ thread, excerpt }) => {
        const record = collection.schema.safeParse(thread).data
        return record ? { record, excerpt } : []
      })
      const records = matches.map(({ record }) => record)
      session.records.storeRecords(businessId, collection, records)
      return { matches, nextCursor: page.nextCursor }
    }
  }, [session, businessId, collection, text, cursor])
  const { result, status, refresh } = useRequest(sendRequest)

  const excerptsById = useMemo(() => {
    const excerpts = new Map(earlierPages?.excerptsById)
    for (const { record, excerpt } of result?.matches ?? []) excerpts.set(record.id, excerpt)
    return excerpts
  }, [earlierPages, result])
  const nextCursor = result?.nextCursor ?? null

  function loadMore(): void {
    if (nextCursor !== null) setEarlierPages({ text, nextCursor, excerptsById })
  }

  return { excerptsById, status, hasMore: nextCursor !== null, loadMore, refresh }
}
