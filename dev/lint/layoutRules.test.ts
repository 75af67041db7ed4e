import { Linter } from 'eslint'
import { buildSiblingGraph, ROOT_DIRECTORY } from './importGraph'
import { createNoCycleRule, useAliasRule } from './layoutRules'

function lintImport(rule, filePath, specifier) {
  const config = {
    files: ['**/*.ts'],
    plugins: { layout: { rules: { rule } } },
    rules: { 'layout/rule': 'error' },
  }
  return new Linter({ cwd: ROOT_DIRECTORY })
    .verify(`import '${specifier}'`, config, `${ROOT_DIRECTORY}/${filePath}`)
    .map(({ message }) => message)
}

it.each([
  ['domain/tasks/a.ts', '../core/refusal', ["Import it as '@domain/core/refusal'."]],
  ['src/screens/ai/a.ts', '../chat/b', ["Import it as '@/screens/chat/b'."]],
  ['domain/core/query/a.ts', '../refusal', []],
  ['domain/tasks/a.ts', 'zod', []],
])('checks whether %s may import %s without an alias', (filePath, specifier, expected) => {
  expect(lintImport(useAliasRule, filePath, specifier)).toEqual(expected)
})

describe('when directory a imports b, and b imports c', () => {
  const rule = createNoCycleRule(
    buildSiblingGraph([
      ['domain/a/first.ts', "import type { B } from '@domain/b/first'"],
      ['domain/b/nested/second.ts', "import { c } from '@domain/c/first'"],
    ]),
  )

  it('reports an import of a by c', () => {
    expect(lintImport(rule, 'domain/c/third.ts', '@domain/a/other')).toEqual([
      'Import cycle: domain/c -> domain/a -> domain/b -> domain/c',
    ])
  })

  it('accepts an import of c by a', () => {
    expect(lintImport(rule, 'domain/a/third.ts', '@domain/c/other')).toEqual([])
  })
})
