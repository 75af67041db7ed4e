const path = require('node:path').posix
const {
  ALIASES,
  ROOT_DIRECTORY,
  findImportChain,
  getSiblingEntries,
  resolveImport,
} = require('./importGraph')

/** Matches the directory within which imports are relative. */
const AREA_PATTERN = /^((domain|functions\/src|src\/screens|src)\/)?[^/]+\//

/** Calls `check` with each import of a file of this repository. */
function visitImports(context, check) {
  const filePath = path.relative(ROOT_DIRECTORY, context.filename)
  return {
    ':matches(ImportDeclaration, ImportExpression, ExportNamedDeclaration) > Literal.source'(node) {
      const targetPath = resolveImport(filePath, node.value)
      if (targetPath) check({ node, filePath, targetPath })
    },
  }
}

const useAliasRule = {
  meta: { fixable: 'code' },
  create: (context) =>
    visitImports(context, ({ node, filePath, targetPath }) => {
      const [prefix, directory] = ALIASES.find((alias) => targetPath.startsWith(alias[1])) ?? []
      const [area] = filePath.match(AREA_PATTERN) ?? []
      const isWithinArea =
        area && targetPath.startsWith(area) && !node.value.startsWith('../../../')
      if (!node.value.startsWith('.') || !prefix || isWithinArea) return
      const specifier = `'${targetPath.replace(directory, prefix)}'`
      context.report({
        node,
        message: `Import it as ${specifier}.`,
        fix: (fixer) => fixer.replaceText(node, specifier),
      })
    }),
}

/** `graph` is a result of `buildSiblingGraph`. */
function createNoCycleRule(graph) {
  return {
    create: (context) =>
      visitImports(context, ({ node, filePath, targetPath }) => {
        const [from, to] = getSiblingEntries(filePath, targetPath)
        const chain = findImportChain(graph, to, from)
        if (!chain) return
        context.report({ node, message: `Import cycle: ${[from, ...chain].join(' -> ')}` })
      }),
  }
}

module.exports = { createNoCycleRule, useAliasRule }
