/**
 * Loads the real package with Node's own loader, for a `jest.mock` factory. Jest's loader cannot
 * `require` ES modules that use `import.meta`, such as pdfmake's font engine.
 */
export function requireNatively(packageName) {
  return process.getBuiltinModule('node:module').createRequire(__filename)(packageName)
}
