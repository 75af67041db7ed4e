import { Refusal } from '@domain/core/refusal'

/** None of them quotes the AI server, whose errors can repeat the key or the prompt. */
const FAILURE_MESSAGES = {
  timeout: 'The AI server took too long to answer. Try again.',
  unreachable: 'The AI server could not be reached. Check that it is running at its address.',
  rateLimited: 'The AI server is getting too many requests. Try again in a minute.',
  unauthorized: 'The AI server did not accept the API key.',
  notFound: 'The AI server does not know this model or address.',
  rejected: 'The AI server refused the request. The thread may be too long for this model.',
  serverError: 'The AI server ran into a problem. Try again.',
  empty: 'The AI server gave an empty answer. Try again.',
  malformed: 'The AI server gave an answer that could not be read. Try again.',
}
type AiFailure = keyof typeof FAILURE_MESSAGES

const FAILURES_BY_STATUS: Record<number, AiFailure> = {
  401: 'unauthorized',
  403: 'unauthorized',
  404: 'notFound',
  408: 'timeout',
  429: 'rateLimited',
  504: 'timeout',
}

export function createAiRefusal(failure: AiFailure): Refusal {
  const code = failure === 'rateLimited' ? 'resource-exhausted' : 'failed-precondition'
  return new Refusal(code, FAILURE_MESSAGES[failure])
}

export function createStatusRefusal(httpStatus: number): Refusal {
  return createAiRefusal(
    FAILURES_BY_STATUS[httpStatus] ?? (httpStatus >= 500 ? 'serverError' : 'rejected'),
  )
}
