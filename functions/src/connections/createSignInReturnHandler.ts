import { withErrorResponses, type HttpHandler } from '@functions/core/http/httpHandler'
import { sendNoticePage } from '@functions/core/http/noticePage'
import type { ServerAdapters } from '@functions/core/server'
import { readSignInToken } from './signInState'

/** Serves `/signInReturn?state=<token>`. It changes nothing, and forwards its query to the app. */
export function createSignInReturnHandler(server: ServerAdapters): HttpHandler {
  return withErrorResponses(async (request, response) => {
    const { searchParams } = new URL(request.url, server.getFunctionsOrigin())
    const appUrl = readSignInToken(server, searchParams.get('state') ?? '')?.appUrl
    if (appUrl === undefined) {
      sendNoticePage(response.status(404), {
        title: 'This link does not work',
        message: 'Open Tilldesk and start the sign-in again.',
      })
      return
    }
    sendNoticePage(response, {
      title: 'Continue in Tilldesk',
      message: 'If the app does not open by itself, use the button.',
      redirect: { label: 'Open Tilldesk', url: `${appUrl}?${searchParams}` },
    })
  })
}
