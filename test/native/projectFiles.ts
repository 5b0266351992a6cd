import fs from 'node:fs'
import path from 'node:path'
import plist from 'plist'

export const APP_DIRECTORY = path.resolve(__dirname, '../../mobile-app')
export const BUNDLE_ID = 'app.sixfold.vault'
export const APP_GROUP = `group.${BUNDLE_ID}`

const GENERATED_DIRECTORIES = ['.cxx', '.gradle', 'build', 'Pods']

/** `directory` and the results are relative to mobile-app. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return fs
    .readdirSync(path.join(APP_DIRECTORY, directory), { withFileTypes: true })
    .filter((entry) => !GENERATED_DIRECTORIES.includes(entry.name))
    .flatMap((entry) => {
      const file = `${directory}/${entry.name}`
      if (entry.isDirectory()) return findFiles(file, pattern)
      return pattern.test(file) ? [file] : []
    })
}

export function hasFile(file: string): boolean {
  return fs.existsSync(path.join(APP_DIRECTORY, file))
}

export function readText(file: string): string {
  return fs.readFileSync(path.join(APP_DIRECTORY, file), 'utf8')
}

export function readPlist(file: string): plist.PlistObject {
  return plist.parse(readText(file)) as plist.PlistObject
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '')
}

export const packageJson = JSON.parse(readText('package.json')) as {
  version: string
  codegenConfig: { ios: { modulesProvider: Record<string, string> } }
}
