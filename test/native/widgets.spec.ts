import {
  BUNDLE_ID,
  findCaptures,
  findFiles,
  readPlist,
  readText
} from './projectFiles'
import { PROJECT_FILE, xcodeTargets } from './xcodeTargets'

const SHARED_KOTLIN_DIRECTORY =
  'android/pinned-codes/src/main/java/app/sixfold/vault/pinnedcodes'

function listSwiftFiles(targetName: string): string[] {
  const target = xcodeTargets.find(({ name }) => name === targetName)
  return target?.inputFiles.filter((file) => file.endsWith('.swift')) ?? []
}

const listDeclaredTypes = (files: string[]) =>
  findCaptures(
    files.map(readText).join('\n'),
    /^(?:public |final )*(?:class|enum|struct|typealias) (\w+)/gm
  )

describe('iOS', () => {
  it.each(xcodeTargets.map(({ name }) => name))(
    'compiles into %s every shared type that it uses',
    (targetName) => {
      const files = listSwiftFiles(targetName)
      const code = files
        .map(readText)
        .join('\n')
        .replaceAll(/\/\/.*/g, '')
      const usedTypes = listDeclaredTypes(
        findFiles('ios/PinnedCodes', /\.swift$/)
      ).filter((type) => new RegExp(`\\b${type}\\b`).test(code))

      expect(listDeclaredTypes(files)).toEqual(
        expect.arrayContaining(usedTypes)
      )
    }
  )

  it.each([
    'SixfoldWidgets.appex in Embed Foundation Extensions',
    'SixfoldWatch.app in Embed Watch Content'
  ])('has the build file %s', (buildFile) => {
    expect(readText(PROJECT_FILE)).toContain(`/* ${buildFile} */,`)
  })

  it('declares live activities in the app', () => {
    expect(readPlist('ios/Sixfold/Info.plist').NSSupportsLiveActivities).toBe(
      true
    )
  })

  it("names the app as the watch app's companion", () => {
    expect(
      readPlist('ios/Watch/Info.plist').WKCompanionAppBundleIdentifier
    ).toBe(BUNDLE_ID)
  })

  it.each([
    ['SixfoldWidgets', 'ios/Widgets'],
    ['SixfoldWatch', 'ios/Watch']
  ])('defines every colour that %s names', (targetName, directory) => {
    const colorNames = findCaptures(
      listSwiftFiles(targetName).map(readText).join('\n'),
      /Color\("(\w+)"\)/g
    )

    expect(findFiles(directory, /\.colorset\//)).toEqual(
      expect.arrayContaining(
        colorNames.map(
          (name) =>
            `${directory}/Assets.xcassets/${name}.colorset/Contents.json`
        )
      )
    )
  })

  it('has exactly the strings of the widgets and the watch in the catalog', () => {
    const catalog = JSON.parse(
      readText('ios/PinnedCodes/Localizable.xcstrings')
    ) as { strings: object }
    const literals = findCaptures(
      ['SixfoldWidgets', 'SixfoldWatch']
        .flatMap(listSwiftFiles)
        .map(readText)
        .join('\n'),
      /(?:\b(?:Text|navigationTitle|configurationDisplayName|description)\(|LocalizedStringResource = )"([^"]+)"/g
    )
    const removeArgument = (text: string) => text.replace(/[%\\].*/, '')

    expect(new Set(literals.map(removeArgument))).toEqual(
      new Set(Object.keys(catalog.strings).map(removeArgument))
    )
  })
})

describe('Android', () => {
  const watchProtocol = readText(`${SHARED_KOTLIN_DIRECTORY}/WatchProtocol.kt`)

  it('includes every module in the build', () => {
    const moduleNames = findCaptures(
      findFiles('android', /\/build\.gradle$/).join('\n'),
      /^android\/([\w-]+)\//gm
    )

    expect(
      findCaptures(readText('android/settings.gradle'), /':([\w-]+)'/g)
    ).toEqual(moduleNames)
  })

  it('listens on the watch to the path that the phone writes', () => {
    expect(
      findCaptures(
        readText('android/wear/src/main/AndroidManifest.xml'),
        /android:path="([^"]+)"/g
      )
    ).toEqual(findCaptures(watchProtocol, /PAYLOAD_PATH = "(.+)"/g))
  })

  it('declares on the watch the capability that the phone queries', () => {
    expect(
      findCaptures(
        readText('android/wear/src/main/res/values/wear.xml'),
        /<item>(\w+)/g
      )
    ).toEqual(findCaptures(watchProtocol, /CAPABILITY = "(.+)"/g))
  })

  it("does not export the widget's receiver", () => {
    expect(readText('android/app/src/main/AndroidManifest.xml')).toMatch(
      /CodesWidget"[^>]+android:exported="false"/
    )
  })

  it("defines every view id that the widget's code names", () => {
    const usedIds = findCaptures(
      findFiles('android/app', /\/widgets\//)
        .map(readText)
        .join('\n'),
      /(?<!android\.)R\.id\.(\w+)/g
    )
    const definedIds = findCaptures(
      findFiles('android/app', /\/layout\/widget_/)
        .map(readText)
        .join('\n'),
      /@\+id\/(\w+)/g
    )

    expect(new Set(usedIds)).toEqual(new Set(definedIds))
  })
})
