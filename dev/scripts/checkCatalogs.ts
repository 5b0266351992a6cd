// A release takes its text from the catalogs alone, so a message that is missing there would show as an id.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

const LOCALES_DIRECTORY = 'mobile-app/src/locales'

function readCatalogs(): string {
  return readdirSync(LOCALES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.po'))
    .map((file) => readFileSync(path.join(LOCALES_DIRECTORY, file), 'utf8'))
    .join('')
}

const catalogsBefore = readCatalogs()
execFileSync('npm', ['run', '-s', 'i18n:extract'])
assert(
  readCatalogs() === catalogsBefore,
  'The catalogs were stale and have been updated. Translate and commit them.'
)
execFileSync('npm', ['run', '-s', 'i18n:compile', '--', '--strict'], {
  stdio: 'inherit'
})
