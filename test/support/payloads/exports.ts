export const OWNER_TYPES = ['exportMonthEnd', 'exportRecords']

export const FIELDS_BY_TYPE = {
  exportMonthEnd: { range: { firstDay: '2027-01-01', lastDay: '2027-01-31' } },
  exportRecords: { kind: 'members' },
}
