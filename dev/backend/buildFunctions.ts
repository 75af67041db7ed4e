import { mkdir, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'
import { context, type BuildOptions, type Plugin } from 'esbuild'
import { FUNCTIONS_BUILD_OPTIONS } from '../../functions/buildOptions'
import { ROOT_DIRECTORY } from './paths'
import { addCleanup } from './runScript'

interface FunctionsBuildOptions {
  filesDirectory: string
  publicHost: string
  /** Builds again after each edit, which the emulator then loads. */
  isWatching: boolean
}

/** esbuild itself deletes the bundle when a rebuild fails, and the emulator then hangs. */
const writeOnSuccessPlugin: Plugin = {
  name: 'write-on-success',
  setup({ onEnd }) {
    onEnd(async ({ outputFiles = [] }) => {
      for (const { path, contents } of outputFiles) {
        await mkdir(dirname(path), { recursive: true })
        await writeFile(path, contents)
      }
    })
  },
}

/** Bundles the dev entry of the functions, with its settings inlined. */
export async function buildFunctions(options: FunctionsBuildOptions): Promise<void> {
  const buildOptions: BuildOptions = {
    ...FUNCTIONS_BUILD_OPTIONS,
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/lib/index.js',
    write: false,
    plugins: [...FUNCTIONS_BUILD_OPTIONS.plugins, writeOnSuccessPlugin],
    define: {
      FILES_DIRECTORY: JSON.stringify(options.filesDirectory),
      PUBLIC_HOST: JSON.stringify(options.publicHost),
    },
  }
  const builder = await context(buildOptions)
  addCleanup(() => void builder.dispose())
  await builder.rebuild()
  if (options.isWatching) await builder.watch()
}
