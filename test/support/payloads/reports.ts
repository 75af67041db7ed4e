export const FIELDS_BY_TYPE = {
  getReport: {
    period: { firstDay: '2027-01-01', lastDay: '2027-01-31' },
    comparisonPeriod: { firstDay: '2026-12-01', lastDay: '2026-12-31' },
  },
}
