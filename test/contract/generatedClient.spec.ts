import { execFileSync } from 'node:child_process'
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync
} from 'node:fs'
import path from 'node:path'

const ROOT_DIRECTORY = path.resolve(__dirname, '../..')

function readDirectory(directory: string) {
  return readdirSync(directory).map((name) => [
    name,
    readFileSync(path.join(directory, name), 'utf8')
  ])
}

// `cargo test` checks server/openapi.json against the handlers.
it('has a generated client that matches server/openapi.json', () => {
  // Inside the repository, so that the generator finds the same tsconfig.json.
  const cacheDirectory = path.join(ROOT_DIRECTORY, 'node_modules/.cache')
  mkdirSync(cacheDirectory, { recursive: true })
  const outputDirectory = mkdtempSync(path.join(cacheDirectory, 'api-'))

  try {
    execFileSync('npx', ['openapi-ts', '--output', outputDirectory], {
      cwd: ROOT_DIRECTORY
    })

    expect(
      readDirectory(path.join(ROOT_DIRECTORY, 'vault-core/src/api/generated'))
    ).toEqual(readDirectory(outputDirectory))
  } finally {
    rmSync(outputDirectory, { recursive: true })
  }
})
