import { Refusal } from '@domain/core/refusal'
import { SECOND_MS } from '@domain/core/values/time'
import { JobFailure } from '@functions/core/jobs/job'
import { errorBodySchema } from '@functions/storefronts/woocommerce/errorBody'

const CONNECT_ERROR_CODE = /^(ECONNREFUSED|EHOSTUNREACH|ENETUNREACH|UND_ERR_CONNECT_TIMEOUT)$/
const CERTIFICATE_ERROR_CODE = /CERT|UNABLE_TO_VERIFY/

export const NO_API_MESSAGE =
  'WooCommerce did not answer at this address. Check the address, and that Settings › Permalinks in WordPress is not set to Plain.'

interface FailureDetails {
  isTemporary: boolean
  /** Whether the shop may have applied the request. */
  isOutcomeUnknown?: boolean
  /** The `code` of WooCommerce's error body. */
  code?: string
  status?: number
  isRedirect?: boolean
  retryAfterMs?: number
}

/** A failed request to a shop. */
export class ShopFailure extends JobFailure {
  readonly details: FailureDetails

  constructor(message: string, details: FailureDetails) {
    super(message, details)
    this.name = 'ShopFailure'
    this.details = details
  }
}

/** For a rejection of `fetch`, or of reading the body. */
export function convertNetworkError(error: unknown): ShopFailure {
  if (error instanceof Refusal) {
    return new ShopFailure(error.message, { isTemporary: error.code === 'not-found' })
  }
  const { code = '', message }: { code?: string; message?: string } = Object(Object(error).cause)
  if (message === 'unexpected redirect') {
    return new ShopFailure(
      'This address forwards to another one. Connect with the address that your browser shows for the shop.',
      { isTemporary: false, isRedirect: true },
    )
  }
  if (CERTIFICATE_ERROR_CODE.test(code)) {
    return new ShopFailure('The shop’s security certificate is not valid.', { isTemporary: true })
  }
  return CONNECT_ERROR_CODE.test(code)
    ? new ShopFailure('The shop could not be reached.', { isTemporary: true })
    : new ShopFailure('The shop did not answer.', { isTemporary: true, isOutcomeUnknown: true })
}

/** For a response with an error status, or with an unexpected `body`. */
export function convertErrorResponse({ status, headers }: Response, body: unknown): ShopFailure {
  const error = errorBodySchema.safeParse(body).data
  const isRejected = status >= 400 && status < 500 && status !== 408
  return new ShopFailure(describeResponse(status, error?.message), {
    status,
    code: error?.code,
    isTemporary: !isRejected || status === 429,
    isOutcomeUnknown: !isRejected,
    retryAfterMs: Number(headers.get('Retry-After')) * SECOND_MS || undefined,
  })
}

function describeResponse(status: number, shopMessage = ''): string {
  if (status === 401 || (status === 403 && shopMessage)) {
    return `WooCommerce turned down the API keys. Connect again with read and write access. ${shopMessage}`.trim()
  }
  if (status === 403) return 'A firewall or security plugin of the shop blocks Tilldesk.'
  if (status === 404) return NO_API_MESSAGE
  if (shopMessage) return shopMessage
  return status < 400 ? NO_API_MESSAGE : 'The shop is busy or has a fault.'
}

/** For `catch`: a route that the shop's version or settings lack gives undefined. */
export function ignoreMissingRoute(error: unknown): undefined {
  if (error instanceof ShopFailure && error.details.status === 404) return undefined
  throw error
}
