const { transformSync } = require('esbuild')

/** Compiles server code for Jest with the same tool that bundles it for deployment. */
module.exports = {
  process: (source, path) =>
    transformSync(source, {
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcefile: path,
      sourcemap: 'both',
    }),
}
