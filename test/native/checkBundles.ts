// Runs the steps of a phone build that need no mobile SDK.
import assert from 'node:assert/strict'
import { execFileSync, spawn } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { ENTRY_FILES, type EntryFile } from './entryFiles'
import { APP_DIRECTORY, findFiles } from './projectFiles'

const ROOT_DIRECTORY = path.dirname(APP_DIRECTORY)
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/native')
const CLI = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js')
const HERMESC = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
)
const METRO_PORT = 8091
const METRO_START_TIMEOUT_MS = 60_000
const DEVELOPMENT_PACKAGES = ['hash-wasm', 'jsqr', 'react-native-web', 'sql.js']

/** Returns stdout. A failure throws with stderr. */
function runCli(cliArguments: string[]): string {
  return execFileSync(process.execPath, [CLI, ...cliArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe'
  })
}

/** Returns paths relative to the repository root. */
function readBundledModules(sourceMapFile: string): string[] {
  const { sections } = JSON.parse(fs.readFileSync(sourceMapFile, 'utf8')) as {
    sections: { map: { sources: string[] } }[]
  }
  return sections
    .flatMap((section) => section.map.sources)
    .map((source) => path.relative(ROOT_DIRECTORY, source))
}

function checkBundle(entry: EntryFile, platform: string) {
  const bundleName = `${path.parse(entry.file).name}.${platform}`
  const outputPath = path.join(OUTPUT_DIRECTORY, bundleName)
  runCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${entry.file}`,
    `--bundle-output=${outputPath}.js`,
    `--sourcemap-output=${outputPath}.map`
  ])

  const modules = readBundledModules(`${outputPath}.map`)
  assert(
    modules.includes(`mobile-app/${entry.file}`),
    `The source map of ${bundleName} does not list ${entry.file}`
  )
  const packages = [...DEVELOPMENT_PACKAGES, ...(entry.forbiddenPackages ?? [])]
  const forbiddenModules = modules.filter(
    (file) =>
      /^(dev|test)\/|\.spec\.tsx?$/.test(file) ||
      packages.some((name) => file.includes(`node_modules/${name}/`))
  )
  assert.deepEqual(forbiddenModules, [], `${bundleName} has forbidden modules`)

  const hermescOptions = ['-O', '-w', '-emit-binary', '-out']
  execFileSync(HERMESC, [
    ...hermescOptions,
    `${outputPath}.hbc`,
    `${outputPath}.js`
  ])
  const sizeMiB = (fs.statSync(`${outputPath}.hbc`).size / 2 ** 20).toFixed(1)
  console.log(`${bundleName}: ${modules.length} modules, ${sizeMiB} MiB`)
}

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(runCli(['config'])) as {
    project: { ios?: object; android?: object }
    dependencies: Record<string, object>
  }
  assert(project.ios, 'react-native config found no iOS project')
  assert(project.android, 'react-native config found no Android project')
  console.log(`autolinking: ${Object.keys(dependencies).length} libraries`)
}

function checkCodegen() {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, 'codegen')
  runCli(['codegen', '--platform=all', `--outputPath=${outputDirectory}`])

  const generatedFiles = fs
    .readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .map((file) => path.basename(file))
  const expectedFiles = findFiles('specs', /\/Native\w+(?<!IOS)\.ts$/)
    .map((file) => `${path.parse(file).name}Spec.java`)
    .concat('SixfoldSpecs.h')
  const missingFiles = expectedFiles.filter(
    (file) => !generatedFiles.includes(file)
  )
  assert.deepEqual(missingFiles, [], 'codegen did not generate every interface')
  console.log(`codegen: ${expectedFiles.length} files`)
}

async function waitUntilListening(url: string) {
  const deadline = Date.now() + METRO_START_TIMEOUT_MS
  while (!(await fetch(url).catch(() => null))) {
    assert(Date.now() < deadline, `${url} did not answer before the timeout`)
    await sleep(500)
  }
}

/** `react-native start` reaches Node APIs that `react-native bundle` does not. */
async function checkDevServer() {
  const metro = spawn(
    process.execPath,
    [CLI, 'start', '--host=127.0.0.1', `--port=${METRO_PORT}`],
    { cwd: APP_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] }
  )
  try {
    const origin = `http://127.0.0.1:${METRO_PORT}`
    await waitUntilListening(`${origin}/status`)
    // The release options reuse the transform cache of the bundles above.
    const response = await fetch(
      `${origin}/index.bundle?platform=android&dev=false&minify=false`
    )
    const body = await response.text()
    assert(response.ok, `Metro answered ${response.status}: ${body}`)
    console.log('dev server: served a bundle')
  } finally {
    metro.kill()
  }
}

async function main() {
  fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  checkAutolinking()
  checkCodegen()
  for (const entry of ENTRY_FILES) {
    for (const platform of entry.platforms) checkBundle(entry, platform)
  }
  await checkDevServer()
}

main().catch((error: unknown) => {
  console.error(error)
  process.exitCode = 1
})
