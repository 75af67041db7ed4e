import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, useState } from 'react'
import { getListStatus, type ListStatus } from './useRecordList'
import { useIsOnline } from './useSession'

const STATUSES_BY_PRECEDENCE: ListStatus[] = ['error', 'loading', 'offline']

interface RequestProgress {
  status: ListStatus
  refresh: () => Promise<void>
}

export interface RequestState<Result> extends RequestProgress {
  result: Result | undefined
}

interface Response<Result> {
  sendRequest: () => Promise<Result>
  result?: Result
  hasError: boolean
}

/** The progress of a result that is made of `requests`: ready only when each of them is. */
export function combineRequests(requests: RequestProgress[]): RequestProgress {
  const statuses = requests.map((request) => request.status)
  return {
    status: STATUSES_BY_PRECEDENCE.find((status) => statuses.includes(status)) ?? 'ready',
    async refresh() {
      await Promise.all(requests.map((request) => request.refresh()))
    },
  }
}

/** Calls a memoised `sendRequest` when it changes, on focus and on reconnect. Nothing is cached. */
export function useRequest<Result>(sendRequest?: () => Promise<Result>): RequestState<Result> {
  const isOnline = useIsOnline()
  const [lastResponse, setLastResponse] = useState<Response<Result>>()
  const requestCount = useRef(0)

  const refresh = useCallback(async () => {
    const requestNumber = ++requestCount.current
    if (!sendRequest || !isOnline) return
    const outcome = await sendRequest().then(
      (result) => ({ result, hasError: false }),
      () => ({ hasError: true }),
    )
    if (requestNumber === requestCount.current) setLastResponse({ ...outcome, sendRequest })
  }, [sendRequest, isOnline])
  useFocusEffect(useCallback(() => void refresh(), [refresh]))

  const response = lastResponse?.sendRequest === sendRequest ? lastResponse : undefined
  const status = getListStatus({
    isLoaded: !sendRequest || response?.hasError === false,
    hasError: isOnline && response?.hasError === true,
    isOnline,
  })
  return { result: response?.result, status, refresh }
}
