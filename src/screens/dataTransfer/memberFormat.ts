import { importMembers } from '@domain/dataTransfer/actions'
import { MAX_IMPORT_MEGABYTES, splitMemberRows } from '@domain/dataTransfer/importRows'
import type { ImportFormat } from './importPlan'
import { readMemberFile, type MemberFile } from './readMemberFile'

export const MEMBER_FORMAT: ImportFormat<MemberFile> = {
  action: importMembers,
  maxMegabytes: MAX_IMPORT_MEGABYTES,
  readFile: readMemberFile,
  splitRows: splitMemberRows,
}
