// Compiles the Swift and Kotlin code generators with the open-source toolchains on PATH, and compares their output
// with the TypeScript generator's.

import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { buildGeneratorCases, type GeneratorCase } from './generatorCases'

type Command = [program: string, ...programArguments: string[]]

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..')
const SWIFT_GENERATOR = 'mobile-app/ios/PinnedCodes/PinnedCodes.swift'
const KOTLIN_GENERATOR =
  'mobile-app/android/pinned-codes/src/main/java/app/sixfold/vault/pinnedcodes/PinnedCodes.kt'

function runCommand([program, ...programArguments]: Command, input?: string) {
  return execFileSync(program, programArguments, {
    cwd: REPOSITORY_DIRECTORY,
    encoding: 'utf8',
    input
  })
}

/** Returns the command that runs the result. */
function compileSwift(outputDirectory: string): Command {
  const executable = path.join(outputDirectory, 'generator')
  const sources = [SWIFT_GENERATOR, path.join(__dirname, 'main.swift')]
  const openSsl = [
    '-import-objc-header',
    path.join(__dirname, 'OpenSsl.h'),
    '-lcrypto'
  ]
  runCommand(['swiftc', ...sources, ...openSsl, '-o', executable])
  // .ci/run installs Swift in a chroot, and `swift-exec` runs a program there.
  return ['swift-exec', executable]
}

/** Returns the command that runs the result. */
function compileKotlin(outputDirectory: string): Command {
  const jarFile = path.join(outputDirectory, 'generator.jar')
  const sources = [KOTLIN_GENERATOR, path.join(__dirname, 'Main.kt')]
  runCommand(['kotlinc', ...sources, '-d', jarFile])
  return ['kotlin', '-classpath', jarFile, 'MainKt']
}

/** The program reads `time payloadInBase64` on each line, and answers with one line of tab-separated rows. */
function checkCases(
  language: string,
  command: Command,
  cases: GeneratorCase[]
) {
  const input = cases
    .map(
      ({ time, payload }) =>
        `${time} ${Buffer.from(payload).toString('base64')}\n`
    )
    .join('')
  const outputLines = runCommand(command, input).split('\n')

  for (const [index, { name, expectedRows }] of cases.entries()) {
    const expected = expectedRows.join('\t')
    assert.equal(
      outputLines[index],
      expected,
      `${language}, ${name}: expected "${expected}", received "${outputLines[index]}"`
    )
  }
  console.log(`${language} generator: ${cases.length} cases OK`)
}

async function checkGenerators(): Promise<void> {
  const cases = await buildGeneratorCases()
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sixfold-'))
  try {
    checkCases('Swift', compileSwift(outputDirectory), cases)
    checkCases('Kotlin', compileKotlin(outputDirectory), cases)
  } finally {
    fs.rmSync(outputDirectory, { recursive: true })
  }
}

void checkGenerators()
