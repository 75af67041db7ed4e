import { resolve } from 'node:path'
import { build, type BuildOptions, type Plugin } from 'esbuild'

const BUNDLE_SUFFIX = /\?bundle$/
const NAMESPACE = 'browser-bundle'

/** Makes `import text from './file?bundle'` the text of that file, bundled for browsers. */
const browserBundlePlugin: Plugin = {
  name: NAMESPACE,
  setup({ onResolve, onLoad }) {
    onResolve({ filter: BUNDLE_SUFFIX }, ({ path, resolveDir }) => ({
      path: resolve(resolveDir, path.replace(BUNDLE_SUFFIX, '')),
      namespace: NAMESPACE,
    }))
    onLoad({ filter: /./, namespace: NAMESPACE }, async ({ path }) => {
      const { outputFiles, metafile } = await build({
        entryPoints: [path],
        bundle: true,
        minify: true,
        target: 'es2022',
        write: false,
        metafile: true,
        plugins: [browserBundlePlugin],
      })
      const inputPaths = Object.keys(metafile.inputs)
      return {
        contents: outputFiles[0]?.text,
        loader: 'text',
        watchFiles: inputPaths.map((inputPath) => resolve(inputPath.replace(`${NAMESPACE}:`, ''))),
      }
    })
  },
}

/** What the production build and the dev build of the functions share. */
export const FUNCTIONS_BUILD_OPTIONS = {
  bundle: true,
  platform: 'node',
  packages: 'external',
  plugins: [browserBundlePlugin],
} satisfies BuildOptions
