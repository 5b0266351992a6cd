import { findCaptures, findFiles, readPlist, readText } from './projectFiles'
import { xcodeTargets } from './xcodeTargets'

const extensionTarget = xcodeTargets.find(
  (target) => target.name === 'SixfoldAutoFill'
)
const manifest = readText('android/app/src/main/AndroidManifest.xml')

it.each([
  'ios/Sixfold/Sixfold.entitlements',
  'ios/AutoFill/AutoFill.entitlements'
])('has the credential provider entitlement in %s', (file) => {
  expect(readPlist(file)).toHaveProperty(
    [
      'com.apple.developer.authentication-services.autofill-credential-provider'
    ],
    true
  )
})

it('compiles every TurboModule into the extension', () => {
  expect(extensionTarget?.inputFiles).toEqual(
    expect.arrayContaining(findFiles('ios/Modules', /\.(swift|mm)$/))
  )
})

it("declares the extension's principal class", () => {
  const [className] = findCaptures(
    readText('ios/AutoFill/Info.plist'),
    /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g
  )

  expect(readText(`ios/AutoFill/${className}.swift`)).toContain(
    `class ${className}: ASCredentialProviderViewController`
  )
})

it('loads the bundle that the extension builds', () => {
  const builtNames = findCaptures(
    readText('ios/Sixfold.xcodeproj/project.pbxproj'),
    /(?:ENTRY_FILE|BUNDLE_NAME)=(\w+)/g
  )
  const loadedNames = findCaptures(
    readText('ios/AutoFill/CredentialProviderViewController.swift'),
    /(?:forBundleRoot|forResource): "(\w+)"/g
  )

  expect(loadedNames).toEqual(builtNames)
})

it('lets only the system bind the Android services', () => {
  const services = findCaptures(
    manifest,
    /<service(\s+android:name="\.autofill[^>]+)>/g
  )

  expect(
    services.flatMap((service) =>
      findCaptures(service, /android:permission="(.+)"/g)
    )
  ).toEqual([
    'android.permission.BIND_AUTOFILL_SERVICE',
    'android.permission.BIND_CREDENTIAL_PROVIDER_SERVICE'
  ])
})

it("does not export the sheet's activity", () => {
  expect(manifest).toMatch(
    /CredentialSheetActivity"[^>]+android:exported="false"/
  )
})
