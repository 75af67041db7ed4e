import type { ReactElement } from 'react'
import { formatCount } from '@domain/core/values/text'
import { FileImportScreen } from './FileImportScreen'
import { ImportInstructions } from './ImportInstructions'
import { MemberColumnList } from './MemberColumnList'
import { MEMBER_FORMAT } from './memberFormat'
import type { MemberFile } from './readMemberFile'

function summarizeFile({ rows, skippedResults, header: { lineNumber } }: MemberFile): string {
  const rowCount = formatCount(rows.length + skippedResults.length, 'row')
  return lineNumber > 1 ? `${rowCount} below the column names on line ${lineNumber}` : rowCount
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
      renderFileDetails={({ header }) => <MemberColumnList header={header} />}
    />
  )
}
