import type { ReactElement } from 'react'
import { formatCount } from '@domain/core/values/text'
import { Divider } from '@/components/Divider'
import { SwitchRow } from '@/components/SwitchRow'
import { FileImportScreen } from './FileImportScreen'
import { ImportInstructions } from './ImportInstructions'
import { MemberColumnList } from './MemberColumnList'
import type { MemberColumn } from './memberColumns'
import { MEMBER_FORMAT } from './memberFormat'
import { readMemberFile, type MemberFile } from './readMemberFile'
import type { FileReviser } from './useFileImport'

function summarizeFile({ rows, skippedResults, header }: MemberFile): string {
  const rowCount = formatCount(rows.length + skippedResults.length, 'row')
  const { hasHeadings, lineNumber } = header
  return hasHeadings && lineNumber > 1
    ? `${rowCount} below the column names on line ${lineNumber}`
    : rowCount
}

function renderFileDetails(
  file: MemberFile,
  reviseFile: FileReviser<MemberFile> | undefined,
): ReactElement {
  const { header, bytes, shouldOverwrite = false } = file
  const readColumns = async (columns: MemberColumn[]): Promise<MemberFile> => ({
    ...(await readMemberFile(bytes, columns)),
    shouldOverwrite,
  })
  return (
    <>
      <MemberColumnList
        header={header}
        onChange={reviseFile && ((columns) => void reviseFile(() => readColumns(columns)))}
      />
      <Divider />
      <SwitchRow
        label="Replace existing details"
        description={
          shouldOverwrite
            ? 'The file replaces what your team entered, and adds to tags and notes.'
            : 'Only empty fields of existing members are filled in.'
        }
        value={shouldOverwrite}
        isDisabled={!reviseFile}
        onChange={(value) => void reviseFile?.(() => ({ ...file, shouldOverwrite: value }))}
      />
    </>
  )
}

export function MemberImportScreen(): ReactElement {
  return (
    <FileImportScreen
      title="Import members"
      noun="member"
      sectionId="members"
      format={MEMBER_FORMAT}
      instructions={<ImportInstructions />}
      summarizeFile={summarizeFile}
      renderFileDetails={renderFileDetails}
    />
  )
}
