import { build } from 'esbuild'
import { FUNCTIONS_BUILD_OPTIONS } from './buildOptions'

const options = { entryPoints: ['src/index.ts'], outfile: 'lib/index.js' }

// esbuild prints the errors itself.
build({ ...FUNCTIONS_BUILD_OPTIONS, ...options }).catch(() => process.exit(1))
