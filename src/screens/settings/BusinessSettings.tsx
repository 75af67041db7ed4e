import { CommonActions } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { hasPermission, type Permission } from '@domain/core/tenancy/permissions'
import type { IconName } from '@/components/Icon'
import { ListGroup } from '@/components/ListGroup'
import { Section } from '@/components/Section'
import type { Routes } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness, useMembership } from '@/store/hooks/useBusiness'
import { SettingsItem } from './SettingsItem'

type ParameterlessRouteName = {
  [Name in keyof Routes]: Routes[Name] extends undefined ? Name : never
}[keyof Routes]

type SettingsLink = [
  title: string,
  icon: IconName,
  routeName: ParameterlessRouteName,
  permission?: Permission,
]

const GENERAL_LINKS: SettingsLink[] = [
  ['Switch business', 'swap-horizontal-outline', 'BusinessPicker'],
  ['Notifications', 'notifications-outline', 'NotificationSettings'],
  ['Saved replies', 'flash-outline', 'SavedReplies'],
  ['Blocked senders', 'ban', 'BlockedSenders'],
  ['Staff', 'people-outline', 'Staff'],
]

const MANAGEMENT_LINKS: SettingsLink[] = [
  ['Business details', 'storefront-outline', 'BusinessEditor', 'manageBusiness'],
  ['Sender addresses', 'at-outline', 'SenderAddresses', 'manageBusiness'],
  ['Email signature', 'pencil-outline', 'SignatureEditor', 'manageBusiness'],
  ['Opening hours', 'moon-outline', 'OpeningHours', 'manageBusiness'],
  ['Invoice details', 'document-text-outline', 'SellerDetails', 'manageBusiness'],
  ['Refund limit', 'cash-outline', 'RefundLimit', 'manageBusiness'],
  ['Connections', 'link-outline', 'Connections', 'manageConnections'],
  ['Website chat', 'chatbubbles-outline', 'WebsiteChat', 'manageConnections'],
  ['Import members', 'cloud-upload-outline', 'MemberImport', 'transferData'],
  ['Import Shopify orders', 'bag-handle-outline', 'OrderImport', 'transferData'],
  ['Export data', 'download-outline', 'DataExport', 'transferData'],
  ['Month-end export', 'calendar-number-outline', 'MonthEnd', 'transferData'],
]

/** The sections of Settings that concern the open business. */
export function BusinessSettings(): ReactElement {
  const { name } = useBusiness()
  return (
    <>
      <LinkSection title={name} links={GENERAL_LINKS} />
      <LinkSection title="Manage business" links={MANAGEMENT_LINKS} />
    </>
  )
}

interface LinkSectionProps {
  title: string
  links: SettingsLink[]
}

function LinkSection({ title, links }: LinkSectionProps): ReactElement | null {
  const navigation = useAppNavigation()
  const { role } = useMembership()
  const items = links.flatMap(([linkTitle, icon, routeName, permission]) =>
    permission && !hasPermission(role, permission) ? (
      []
    ) : (
      <SettingsItem
        key={routeName}
        title={linkTitle}
        icon={icon}
        onPress={() => navigation.dispatch(CommonActions.navigate(routeName))}
      />
    ),
  )
  if (items.length === 0) return null
  return (
    <Section title={title}>
      <ListGroup>{items}</ListGroup>
    </Section>
  )
}
