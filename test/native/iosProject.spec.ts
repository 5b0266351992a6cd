import { spawnSync } from 'node:child_process'
import path from 'node:path'
import {
  APP_DIRECTORY,
  APP_GROUP,
  BUNDLE_ID,
  findCaptures,
  findFiles,
  hasFile,
  packageJson,
  readPlist,
  readText
} from './projectFiles'
import { PROJECT_FILE, xcodeTargets } from './xcodeTargets'

const projectText = readText(PROJECT_FILE)
const inputFiles = xcodeTargets.flatMap((target) => target.inputFiles)

it('has every source file, string catalog and privacy manifest in a target', () => {
  const sourceFiles = findFiles('ios', /\.(swift|mm?|xcstrings|xcprivacy)$/)

  expect(sourceFiles.filter((file) => !inputFiles.includes(file))).toEqual([])
})

it('references only files that exist', () => {
  expect(inputFiles.filter((file) => !hasFile(file))).toEqual([])
})

it('defines every object id that it references', () => {
  const definedIds = findCaptures(projectText, /^\t\t(\w{24})\b.* = \{/gm)
  const referencedIds = findCaptures(projectText, /\b([0-9A-FX]{24})\b/g)

  expect(referencedIds.filter((id) => !definedIds.includes(id))).toEqual([])
})

it('has the version of package.json', () => {
  const versions = findCaptures(projectText, /MARKETING_VERSION = (.+);/g)

  expect(new Set(versions)).toEqual(new Set([packageJson.version]))
})

it.each(findFiles('ios', /\.(plist|entitlements|xcprivacy)$/))(
  'parses %s',
  (file) => {
    expect(Object.keys(readPlist(file))).not.toHaveLength(0)
  }
)

it.each(findFiles('ios', /\.(appiconset|imageset)\/Contents\.json$/))(
  'has the images of %s',
  (file) => {
    const images = findCaptures(readText(file), /"filename" ?: "(.+)"/g)

    expect(
      images.filter((image) => !hasFile(`${path.dirname(file)}/${image}`))
    ).toEqual([])
  }
)

it.each(findFiles('ios', /\/InfoPlist\.xcstrings$/))(
  'has every permission text of its Info.plist in %s',
  (file) => {
    const { strings } = JSON.parse(readText(file)) as { strings: object }
    const permissionKeys = Object.keys(
      readPlist(`${path.dirname(file)}/Info.plist`)
    ).filter((key) => key.endsWith('UsageDescription'))

    expect(Object.keys(strings)).toEqual(expect.arrayContaining(permissionKeys))
  }
)

describe.each(xcodeTargets)('the target $name', (target) => {
  describe.each(target.configurations)('in $name', ({ settings }) => {
    it("has a bundle id under the app's", () => {
      expect(`${settings.PRODUCT_BUNDLE_IDENTIFIER}.`).toMatch(
        new RegExp(`^${BUNDLE_ID}\\.`)
      )
    })

    it('registers every font that it bundles', () => {
      const { UIAppFonts = [] } = readPlist(`ios/${settings.INFOPLIST_FILE}`)
      const bundledFonts = target.inputFiles
        .filter((file) => file.endsWith('.ttf'))
        .map((file) => path.basename(file))

      expect(UIAppFonts).toEqual(expect.arrayContaining(bundledFonts))
    })
  })
})

// An App Group does not cross devices, so a watch target has none.
it.each(
  xcodeTargets
    .flatMap(({ name, configurations }) =>
      configurations.map(({ settings }) => ({ name, settings }))
    )
    .filter(({ settings }) => settings.SDKROOT !== 'watchos')
)('gives the target $name the App Group', ({ settings }) => {
  const entitlements = readPlist(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`)

  expect(entitlements['com.apple.security.application-groups']).toEqual([
    APP_GROUP
  ])
})

it('bundles every font asset', () => {
  expect(inputFiles).toEqual(
    expect.arrayContaining(findFiles('assets', /\.ttf$/))
  )
})

describe('the release environment check', () => {
  function runCheck(overrides: Record<string, string>): number | null {
    const script = 'ios/scripts/check-release-environment.sh'
    const env = {
      CONFIGURATION: 'Release',
      PLATFORM_NAME: 'iphoneos',
      DEVELOPMENT_TEAM: 'TEAM',
      SIXFOLD_API_URL: 'https://api.example.com',
      ...overrides
    }
    return spawnSync(path.join(APP_DIRECTORY, script), { env }).status
  }

  it('accepts a complete environment', () => {
    expect(runCheck({})).toBe(0)
  })

  it('accepts a debug build without a server', () => {
    expect(runCheck({ CONFIGURATION: 'Debug', SIXFOLD_API_URL: '' })).toBe(0)
  })

  it.each<Record<string, string>>([
    { SIXFOLD_API_URL: '' },
    { SIXFOLD_API_URL: 'http://api.example.com' },
    { DEVELOPMENT_TEAM: '' }
  ])('rejects %j', (overrides) => {
    expect(runCheck(overrides)).toBe(1)
  })
})
