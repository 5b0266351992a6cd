import path from 'node:path'
import {
  APP_GROUP,
  BUNDLE_ID,
  findCaptures,
  findFiles,
  readPlist,
  readText
} from './projectFiles'
import { ENTRY_FILES } from './entryFiles'

const SOURCE_FILE = /\.(swift|mm?|plist|entitlements|kt|tsx?)$/
const sources = ['android', 'ios', 'src/adapters']
  .flatMap((directory) => findFiles(directory, SOURCE_FILE))
  .map(readText)
  .join('\n')

it('uses one App Group everywhere', () => {
  const groups = findCaptures(sources, /["'>](group\.[\w.]+)/g)

  expect(new Set(groups)).toEqual(new Set([APP_GROUP]))
})

it('uses the bundle id as the Android application id and namespace', () => {
  const gradleScript = readText('android/app/build.gradle')

  expect(
    findCaptures(gradleScript, /(?:applicationId|namespace) "(.+)"/g)
  ).toEqual([BUNDLE_ID, BUNDLE_ID])
})

it('starts only components that an entry file registers', () => {
  const { name: appName } = JSON.parse(readText('app.json')) as { name: string }
  const registeredNames = ENTRY_FILES.flatMap(({ file }) =>
    findCaptures(readText(file), /registerComponent\(\s*'(\w+)'/g)
  )
  const startedNames = findCaptures(
    sources,
    /(?:withModuleName:|getMainComponentName\(\)(?:: String)? =)\s*"(\w+)"/g
  )

  expect(new Set(startedNames)).toEqual(new Set([appName, ...registeredNames]))
})

describe.each(['otpauth', 'otpauth-migration'])('%s links', (scheme) => {
  it('open the iOS app', () => {
    expect(readPlist('ios/Sixfold/Info.plist').CFBundleURLTypes).toContainEqual(
      expect.objectContaining({
        CFBundleURLSchemes: expect.arrayContaining([scheme])
      })
    )
  })

  it('open the Android app', () => {
    expect(readText('android/app/src/main/AndroidManifest.xml')).toContain(
      `android:scheme="${scheme}"`
    )
  })
})

it.each(findFiles('src/locales', /\.po$/))(
  'loads the plural rules for %s',
  (catalogFile) => {
    const [language] = path.basename(path.dirname(catalogFile)).split('-')

    expect(readText('src/polyfills.ts')).toContain(
      `/locale-data/${language}.js`
    )
  }
)
