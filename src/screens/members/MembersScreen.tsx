import { useState, type ReactElement } from 'react'
import type { Member } from '@domain/members/records'
import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import { IconButton } from '@/components/IconButton'
import { SearchBar } from '@/components/SearchBar'
import { useDisclosure } from '@/components/useDisclosure'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { usePermission } from '@/store/hooks/useBusiness'
import { MemberResults } from './MemberResults'
import { MemberRow } from './MemberRow'

function renderRow(member: Member): ReactElement {
  return <MemberRow member={member} />
}

export function MembersScreen(): ReactElement {
  const navigation = useAppNavigation()
  const canTransferData = usePermission('transferData')
  const transferSheet = useDisclosure()
  const [searchText, setSearchText] = useState('')

  const openEditor = (): void => navigation.navigate('MemberEditor', { searchText })
  const transferActions: SheetAction[] = [
    {
      label: 'Import members',
      description: 'From Shopify, WooCommerce or a spreadsheet',
      icon: 'download-outline',
      onPress: () => navigation.navigate('MemberImport'),
    },
    {
      label: 'Export members',
      description: 'As a CSV file for a spreadsheet',
      icon: 'share-outline',
      onPress: () => navigation.navigate('DataExport'),
    },
  ]

  return (
    <>
      <SearchBar label="Search members" value={searchText} onChange={setSearchText}>
        {canTransferData && (
          <IconButton
            label="Import or export"
            icon="ellipsis-horizontal"
            onPress={transferSheet.onOpen}
          />
        )}
        <IconButton
          label="New member"
          icon="add"
          isFilled
          onPress={() => navigation.navigate('MemberEditor', {})}
        />
      </SearchBar>
      <MemberResults searchText={searchText} renderRow={renderRow} onAdd={openEditor} />
      <ActionSheet {...transferSheet} title="Import or export" actions={transferActions} />
    </>
  )
}
