import { usePreventRemove } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatCount } from '@domain/core/values/text'
import { Banner } from '@/components/Banner'
import { Button, type ButtonProps } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { Stack } from '@/components/Stack'
import { openSection } from '@/navigation/links'
import type { SectionId } from '@/navigation/tabs'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { confirmAction } from '@/services/notices'
import { colors, spacing } from '@/theme'
import { ImportFileCard } from './ImportFileCard'
import type { ImportFile, ImportFormat } from './importPlan'
import { ImportResults } from './ImportResults'
import { TransferProgressCard } from './TransferProgressCard'
import { useFileImport, type FileReviser } from './useFileImport'

interface FileImportScreenProps<File extends ImportFile> {
  title: string
  /** What one imported record is called. */
  noun: string
  /** The section that lists the imported records. */
  sectionId: SectionId
  format: ImportFormat<File>
  /** Shown until a file has been checked. */
  instructions: ReactElement
  summarizeFile: (file: File) => string
  /** `reviseFile` is undefined during a transfer, and once the import has started. */
  renderFileDetails: (file: File, reviseFile: FileReviser<File> | undefined) => ReactElement
}

/** Picks a CSV file, previews what importing it does, and imports it. */
export function FileImportScreen<File extends ImportFile>({
  title,
  noun,
  sectionId,
  format,
  instructions,
  summarizeFile,
  renderFileDetails,
}: FileImportScreenProps<File>): ReactElement {
  const navigation = useAppNavigation()
  const { plan, progress, errorMessage, chooseFile, reviseFile, startImport, stopTransfer } =
    useFileImport(format)
  const isImporting = plan !== undefined && progress !== undefined

  usePreventRemove(isImporting, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: 'Stop importing?',
      message: `The ${noun}s that are already imported stay. Import the file again to add the rest.`,
      confirmLabel: 'Stop',
    })
    if (isConfirmed) navigation.dispatch(data.action)
  })

  function getMainAction(): ButtonProps {
    if (!plan) return { label: 'Choose a CSV file', icon: 'document-outline', onPress: chooseFile }
    const pendingCount = plan.pendingRows.length
    if (pendingCount === 0) {
      return { label: `Show ${noun}s`, onPress: () => openSection(navigation, sectionId) }
    }
    const pendingNoun = plan.stage === 'interrupted' ? `remaining ${noun}` : noun
    return { label: `Import ${formatCount(pendingCount, pendingNoun)}`, onPress: startImport }
  }

  return (
    <Screen title={title}>
      {plan ? (
        <ImportResults
          plan={plan}
          fileCard={
            <ImportFileCard
              fileName={plan.fileName}
              summary={summarizeFile(plan.file)}
              onChangeFile={isImporting ? undefined : chooseFile}
            >
              {renderFileDetails(
                plan.file,
                plan.stage === 'preview' && !progress ? reviseFile : undefined,
              )}
            </ImportFileCard>
          }
        />
      ) : (
        instructions
      )}
      <Stack style={styles.footer}>
        {errorMessage !== undefined && <Banner tone="red" message={errorMessage} />}
        {progress ? (
          <TransferProgressCard
            title={isImporting ? 'Importing' : 'Checking the file'}
            noun={noun}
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
