import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { dependencies } from './package.json'

let bundle

function runNode(...args) {
  const env = { ...process.env, GCLOUD_PROJECT: 'demo-tilldesk' }
  return execFileSync(process.execPath, args, { cwd: __dirname, env, encoding: 'utf8' }).trim()
}

beforeAll(() => {
  runNode('--import', 'tsx', 'build.ts')
  bundle = readFileSync(`${__dirname}/lib/index.js`, 'utf8')
})

it('imports exactly the packages that a deployment installs', () => {
  const imports = bundle.matchAll(
    /\b(?:require|require\.resolve|import)\("(?!node:)((?:@[^/"]+\/)?[^/"]+)/g,
  )

  expect([...new Set([...imports].map(([, name]) => name))].sort()).toEqual(
    Object.keys(dependencies).sort(),
  )
})

it('contains no module from dev/', () => {
  expect(bundle.match(/^\/\/ (\.\.\/)?dev\/.*/gm)).toBeNull()
})

it('loads, and exports the command callable', () => {
  expect(runNode('--print', 'typeof require("./lib/index.js").runCommand')).toBe('function')
})

it('asks for no more instances than the quota of a new project', () => {
  const script =
    'Math.max(...Object.values(require("./lib/index.js")).map((f) => f.__endpoint.maxInstances))'

  expect(runNode('--print', `String(${script})`)).toBe('10')
})

it('exports only functions that the deployment guide names', () => {
  const guide = readFileSync(`${__dirname}/../docs/deployment.md`, 'utf8')
  const names = runNode('--print', 'Object.keys(require("./lib/index.js")).join()').split(',')

  expect(names.filter((name) => !guide.includes(`\`${name}\``))).toEqual([])
})
