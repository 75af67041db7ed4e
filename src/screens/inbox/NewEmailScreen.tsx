import type { ReactElement } from 'react'
import { memberCollection } from '@domain/members/records'
import type { ScreenProps } from '@/navigation/routes'
import { MailEditor } from '@/screens/composer/MailEditor'
import { sendNewEmail } from '@/screens/composer/useMailForm'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useCollectionView } from '@/store/hooks/useCollectionView'

export function NewEmailScreen({ route }: ScreenProps<'NewEmail'>): ReactElement {
  const { to } = route.params
  const members = useCollectionView(useBusiness().id, memberCollection)
  const recipient = members.list().find(({ email }) => email === to)
  return (
    <MailEditor
      title="New email"
      draftKey={`newEmail/${to ?? ''}`}
      defaults={{ to: to === undefined ? [] : [to] }}
      customerName={recipient?.name ?? ''}
      onSend={sendNewEmail}
    />
  )
}
