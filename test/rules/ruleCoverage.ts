import { BACKEND_PORTS, LOOPBACK_HOST } from '@dev/addresses'
import { fetchLocal } from '@dev/client/fetchLocal'
import { RULES, RULES_PROJECT_ID } from './rulesEnvironment'

function flattenExpressions(expressions = []) {
  return expressions.flatMap((expression) => [
    expression,
    ...flattenExpressions(expression.children),
  ])
}

/** Each expression of the rules, with the values that it has had since the rules were loaded. */
export async function fetchRuleCoverage() {
  const origin = `http://${LOOPBACK_HOST}:${BACKEND_PORTS.firestore}`
  const response = await fetchLocal(
    `${origin}/emulator/v1/projects/${RULES_PROJECT_ID}:ruleCoverage`,
  )
  const { report } = JSON.parse(await response.text())
  return flattenExpressions(report).map(({ sourcePosition, values = [] }) => {
    const { line, currentOffset, endOffset } = sourcePosition
    return {
      source: `line ${line}: ${RULES.slice(currentOffset, endOffset + 1)}`,
      // The report lists a skipped or failed evaluation as `undefined`.
      values: values.map(({ value }) => value).filter((value) => !('undefined' in value)),
    }
  })
}
