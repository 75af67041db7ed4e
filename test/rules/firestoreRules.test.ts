import { defineAccessMatrixTests } from './accessMatrix'
import { defineOwnDocumentTests } from './ownDocuments'
import { defineRestrictedRecordTests } from './restrictedRecords'
import { defineRevokedSessionTests } from './revokedSessions'
import { fetchRuleCoverage } from './ruleCoverage'
import { startEnvironment, stopEnvironment } from './rulesEnvironment'

// The suites share this file, because the coverage report must follow all of their requests.

beforeAll(startEnvironment)
afterAll(stopEnvironment)

describe('access matrix', defineAccessMatrixTests)
describe('restricted records', defineRestrictedRecordTests)
describe('own documents', defineOwnDocumentTests)
describe('revoked sessions', defineRevokedSessionTests)

describe('coverage', () => {
  it('has evaluated every expression of the rules', async () => {
    const expressions = await fetchRuleCoverage()

    expect(expressions).not.toEqual([])
    expect(expressions.filter(({ values }) => values.length === 0)).toEqual([])
  })

  it('has seen every condition both true and false', async () => {
    const oneSidedConditions = (await fetchRuleCoverage()).filter(
      ({ values }) => new Set(values.flatMap(({ boolValue }) => boolValue ?? [])).size === 1,
    )

    expect(oneSidedConditions).toEqual([])
  })
})
