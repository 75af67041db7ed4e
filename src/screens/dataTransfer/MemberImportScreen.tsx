import { usePreventRemove } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatCount } from '@domain/core/values/text'
import { Banner } from '@/components/Banner'
import { Button, type ButtonProps } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { Stack } from '@/components/Stack'
import { openSection } from '@/navigation/links'
import type { ScreenProps } from '@/navigation/routes'
import { confirmAction } from '@/services/notices'
import { colors, spacing } from '@/theme'
import { ImportInstructions } from './ImportInstructions'
import { ImportResults } from './ImportResults'
import { TransferProgressCard } from './TransferProgressCard'
import { useMemberImport } from './useMemberImport'

export function MemberImportScreen({ navigation }: ScreenProps<'MemberImport'>): ReactElement {
  const { plan, progress, errorMessage, chooseFile, startImport, stopTransfer } = useMemberImport()
  const isImporting = plan !== undefined && progress !== undefined

  usePreventRemove(isImporting, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: 'Stop importing?',
      message: 'Members that are already imported stay. Import the file again to add the rest.',
      confirmLabel: 'Stop',
    })
    if (isConfirmed) navigation.dispatch(data.action)
  })

  function getMainAction(): ButtonProps {
    if (!plan) return { label: 'Choose a CSV file', icon: 'document-outline', onPress: chooseFile }
    const pendingCount = plan.pendingRows.length
    if (pendingCount === 0) {
      return { label: 'Show members', onPress: () => openSection(navigation, 'members') }
    }
    const noun = plan.stage === 'interrupted' ? 'remaining member' : 'member'
    return { label: `Import ${formatCount(pendingCount, noun)}`, onPress: startImport }
  }

  return (
    <Screen title="Import members">
      {plan ? (
        <ImportResults plan={plan} onChangeFile={isImporting ? undefined : chooseFile} />
      ) : (
        <ImportInstructions />
      )}
      <Stack style={styles.footer}>
        {errorMessage !== undefined && <Banner tone="red" message={errorMessage} />}
        {progress ? (
          <TransferProgressCard
            title={isImporting ? 'Importing' : 'Checking the file'}
            progress={progress}
            onStop={stopTransfer}
          />
        ) : (
          <Button {...getMainAction()} />
        )}
      </Stack>
    </Screen>
  )
}

const styles = StyleSheet.create({
  footer: { padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
})
