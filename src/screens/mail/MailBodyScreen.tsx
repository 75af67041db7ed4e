import type { ReactElement } from 'react'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { SkeletonCards } from '@/components/SkeletonCards'
import type { ScreenProps } from '@/navigation/routes'
import { MailWebView } from './MailWebView'
import { useMailBody } from './useMailBody'

/** The HTML version of a message, or the whole text of one that is too long for its card. */
export function MailBodyScreen({ route }: ScreenProps<'MailBody'>): ReactElement {
  const { format } = route.params
  const state = useMailBody(route.params)
  return (
    <Screen title={format === 'html' ? 'Original message' : 'Whole message'}>
      {state.status === 'ready' && <MailWebView body={state.body} format={format} />}
      {state.status === 'loading' && (
        <ScrollContent>
          <SkeletonCards />
        </ScrollContent>
      )}
      {state.status === 'error' && (
        <EmptyState
          icon="alert-circle-outline"
          title="This could not be loaded"
          explanation={state.message}
          action={{ label: 'Try again', onPress: state.reload }}
        />
      )}
    </Screen>
  )
}
