import { useState, type ReactElement } from 'react'
import type { Connection } from '@domain/connections/records'
import { SERVER_KINDS } from '@domain/connections/settings'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import type { Routes, ScreenProps } from '@/navigation/routes'
import { useEmailVerification } from '@/screens/accounts/useEmailVerification'
import { VerificationCard } from '@/screens/accounts/VerificationCard'
import { useSignedInUser } from '@/store/hooks/useSession'
import { CONNECTION_KINDS } from './connectionKinds'
import { ConnectionsLoader } from './ConnectionsLoader'
import { MailboxEditor } from './mailbox/MailboxEditor'
import { SettingsEditor } from './SettingsEditor'
import { WooCommerceEditor } from './wooCommerce/WooCommerceEditor'

export function ConnectionEditorScreen({ route }: ScreenProps<'ConnectionEditor'>): ReactElement {
  const { kind } = route.params
  const title = CONNECTION_KINDS[kind].label
  const { isEmailVerified } = useSignedInUser().account
  const { checkVerification } = useEmailVerification()
  if (!isEmailVerified && SERVER_KINDS.includes(kind)) {
    return (
      <Screen title={title}>
        <ScrollContent>
          <VerificationCard checkVerification={checkVerification} />
        </ScrollContent>
      </Screen>
    )
  }
  return (
    <ConnectionsLoader title={title}>
      {(connections) => <ConnectionEditor {...route.params} connections={connections} />}
    </ConnectionsLoader>
  )
}

type ConnectionEditorProps = Routes['ConnectionEditor'] & {
  connections: ReadonlyMap<ConnectionKind, Connection>
}

function ConnectionEditor({
  kind,
  connections,
  shouldKeepSecret = false,
  isOutgoingOnly = false,
  isManual = false,
}: ConnectionEditorProps): ReactElement {
  const imap = connections.get('imap')?.publicSettings
  const smtp = connections.get('smtp')?.publicSettings
  const isSmtpOfMailbox = smtp ? 'address' in smtp : !imap && !isOutgoingOnly
  // Kept in state, because saving changes the connections while the editor is still open.
  const [isMailbox] = useState(kind === 'imap' || (kind === 'smtp' && isSmtpOfMailbox))
  if (isMailbox) return <MailboxEditor imap={imap} smtp={smtp} />
  const connection = connections.get(kind)
  if (kind === 'woocommerce' && !isManual) return <WooCommerceEditor connection={connection} />
  return <SettingsEditor kind={kind} connection={connection} shouldKeepSecret={shouldKeepSecret} />
}
