import workspaceLockfile from '../package-lock.json'
import lockfile from './package-lock.json'
import { dependencies } from './package.json'

const { '': manifest, ...packages } = lockfile.packages

describe('the lockfile that "npm run lockfile" writes', () => {
  it('has the dependencies of the functions', () => {
    expect(manifest.dependencies).toEqual(dependencies)
  })

  it('pins each package to the release that the workspace installs', () => {
    const differingPaths = Object.keys(packages).filter((path) =>
      ['version', 'integrity'].some(
        (field) => packages[path][field] !== workspaceLockfile.packages[path]?.[field],
      ),
    )

    expect(differingPaths).toEqual([])
  })

  it('names no registry', () => {
    expect(Object.values(packages).filter(({ resolved }) => resolved)).toEqual([])
  })
})

// To hoist a package, add it to the root's devDependencies with the same range.
it('hoists the functions’ packages to the root, from where the dev bundle resolves them', () => {
  const paths = Object.keys(workspaceLockfile.packages)

  expect(paths.filter((path) => path.startsWith('functions/node_modules/'))).toEqual([])
})
