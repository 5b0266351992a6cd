import path from 'node:path'
import { buildSync } from 'esbuild'
import { APP_DIRECTORY } from './projectFiles'

const ROOT_DIRECTORY = path.dirname(APP_DIRECTORY)

/** The source files and packages that `entryFile` reaches without a dynamic import. No other can run before a user's action. */
function listStaticImports(entryFile: string): string[] {
  const { inputs } = buildSync({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryFile],
    bundle: true,
    write: false,
    metafile: true,
    packages: 'external',
    alias: { '@sixfold/vault-core': './vault-core/src' },
    resolveExtensions: ['.ios.tsx', '.ios.ts', '.tsx', '.ts', '.js', '.json'],
    loader: { '.js': 'jsx' }
  }).metafile

  const importPaths = new Set([entryFile])
  for (const importPath of importPaths) {
    for (const imported of inputs[importPath]?.imports ?? []) {
      if (imported.kind === 'import-statement') importPaths.add(imported.path)
    }
  }
  return [...importPaths]
}

describe('the imports of the phone’s entry point', () => {
  const staticImports = listStaticImports('mobile-app/index.js')

  it('include the unlock path', () => {
    expect(staticImports).toContain('vault-core/src/unlock/unlockVault.ts')
  })

  it.each([
    ['brand icons', /brandIcons\.generated/],
    ['password dictionaries', /@zxcvbn-ts|eff-diceware/],
    [
      'importers',
      /papaparse|fflate|pbf|@msgpack|importers\/(authenticators|password-managers)\/(?!googleMigrationSchema)/
    ],
    ['API client', /@orpc|api\/generated/],
    ['catalogs', /locales\/.+\/messages/],
    ['licence texts', /licences\.generated/]
  ])('leave out the %s', (_description, pattern) => {
    expect(
      staticImports.filter((importPath) => pattern.test(importPath))
    ).toEqual([])
  })
})
