const { readFileSync } = require('node:fs')
const path = require('node:path').posix
const { globSync } = require('fast-glob')
const { preProcessFile } = require('typescript')
const { paths } = require('../../tsconfig.json').compilerOptions

const ROOT_DIRECTORY = path.resolve(__dirname, '../..')

/** Pairs such as `['@domain/', 'domain/']`. */
const ALIASES = Object.entries(paths).map(([alias, [target]]) => [
  alias.replace('*', ''),
  path.normalize(target.replace('*', '')),
])

/** The path from the repository root that `specifier` names. Undefined for a package. */
function resolveImport(filePath, specifier) {
  if (specifier.startsWith('.')) return path.join(path.dirname(filePath), specifier)
  const alias = ALIASES.find(([prefix]) => specifier.startsWith(prefix))
  return alias && specifier.replace(...alias)
}

/** The two entries of the deepest common directory that contain `filePath` and `targetPath`. */
function getSiblingEntries(filePath, targetPath) {
  const source = filePath.replace(/\.ts$/, '').split('/')
  const target = targetPath.split('/')
  const depth = source.findIndex((segment, index) => segment !== target[index]) + 1
  return [source, target].map((segments) => segments.slice(0, depth).join('/'))
}

/** Maps each file or directory to the siblings that it imports. */
function buildSiblingGraph(sourcesByPath) {
  const graph = new Map()
  for (const [filePath, source] of sourcesByPath) {
    for (const { fileName: specifier } of preProcessFile(source).importedFiles) {
      const targetPath = resolveImport(filePath, specifier)
      if (!targetPath) continue
      const [from, to] = getSiblingEntries(filePath, targetPath)
      graph.set(from, new Set(graph.get(from)).add(to))
    }
  }
  return graph
}

function readSources(patterns) {
  return globSync(patterns, { cwd: ROOT_DIRECTORY, ignore: ['**/*.test.ts'] }).map((filePath) => [
    filePath,
    readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8'),
  ])
}

/** The shortest chain of imports from `start` to `end`, or undefined if there is none. */
function findImportChain(graph, start, end) {
  const chains = new Map([[start, [start]]])
  for (const [entry, chain] of chains) {
    for (const next of graph.get(entry) ?? []) {
      if (!chains.has(next)) chains.set(next, [...chain, next])
    }
  }
  return chains.get(end)
}

module.exports = {
  ALIASES,
  ROOT_DIRECTORY,
  buildSiblingGraph,
  findImportChain,
  getSiblingEntries,
  readSources,
  resolveImport,
}
