import { getReport } from '@domain/reports/actions'
import { createReportRequest } from './reportSelection'

function parsePeriod(text) {
  const [firstDay, lastDay] = text.split('/')
  return lastDay ? { firstDay, lastDay } : text
}

it.each([
  ['last7Days', 'previousPeriod', '2025-03-24/2025-03-30', '2025-03-17/2025-03-23'],
  ['thisMonth', 'previousPeriod', '2025-03-01/2025-03-30', '2025-02-01/2025-02-28'],
  ['lastMonth', 'previousPeriod', '2025-02-01/2025-02-28', '2025-01-01/2025-01-31'],
  ['lastMonth', 'previousYear', '2025-02-01/2025-02-28', '2024-02-01/2024-02-29'],
  ['thisYear', 'previousPeriod', '2025-01-01/2025-03-30', '2024-01-01/2024-03-30'],
  ['lastYear', 'previousPeriod', '2024-01-01/2024-12-31', '2023-01-01/2023-12-31'],
  ['2024-02-29/2024-02-29', 'previousYear', '2024-02-29/2024-02-29', '2023-02-28/2023-02-28'],
  ['2022-01-01/2024-12-31', 'previousPeriod', '2022-01-01/2024-12-31', '2019-01-01/2021-12-31'],
])('requests %s against the %s', (period, comparison, expectedPeriod, expectedComparison) => {
  const request = createReportRequest({ period: parsePeriod(period), comparison }, '2025-03-30')

  expect(getReport.payloadSchema.parse(request)).toEqual({
    period: parsePeriod(expectedPeriod),
    comparisonPeriod: parsePeriod(expectedComparison),
  })
})
