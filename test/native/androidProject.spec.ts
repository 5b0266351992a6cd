import path from 'node:path'
import { XMLValidator } from 'fast-xml-parser'
import { BUNDLE_ID, findCaptures, findFiles, readText } from './projectFiles'

const xmlFiles = findFiles('android', /\.xml$/)
const kotlinFiles = findFiles('android', /\.kt$/)
const manifestFiles = findFiles('android', /\/AndroidManifest\.xml$/)

const readPackageName = (file: string) =>
  findCaptures(readText(file), /^package (\S+)/gm).join()

/** Qualified names of the top-level classes, objects, functions and properties. */
const declarations = kotlinFiles.flatMap((file) =>
  findCaptures(
    readText(file),
    /^(?:\w+ )*(?:class|interface|object|fun|val) (?:\w+\.)?(\w+)/gm
  ).map((name) => `${readPackageName(file)}.${name}`)
)

/** Names such as `drawable/splash_logo` and `color/primary`. */
const resources = findFiles('android', /\/res\//).flatMap((file) => {
  const [type] = path.basename(path.dirname(file)).split('-')
  if (type !== 'values') return [`${type}/${path.parse(file).name}`]
  return [...readText(file).matchAll(/<([\w-]+) name="([\w.]+)"/g)].map(
    ([, valueType, name]) => `${valueType}/${name}`
  )
})

it.each(xmlFiles)('parses %s', (file) => {
  expect(XMLValidator.validate(readText(file))).toBe(true)
})

it.each(manifestFiles)('declares every class that %s names', (file) => {
  const classNames = findCaptures(readText(file), /android:name="(\.[\w.]+)"/g)

  expect(declarations).toEqual(
    expect.arrayContaining(classNames.map((name) => BUNDLE_ID + name))
  )
})

it.each(kotlinFiles)('has %s in the directory of its package', (file) => {
  const packageDirectory = path.dirname(file).split('/java/')[1]

  expect(packageDirectory).toBe(readPackageName(file).replaceAll('.', '/'))
})

it("resolves every import of the app's own code", () => {
  const generatedName = /\.(specs\.\w+|BuildConfig|R)$/
  const imports = kotlinFiles
    .flatMap((file) =>
      findCaptures(readText(file), /^import (app\.sixfold\S+)/gm)
    )
    .filter((name) => !generatedName.test(name))

  expect(imports.filter((name) => !declarations.includes(name))).toEqual([])
})

it('defines every resource that is referenced', () => {
  const types = '(?:bool|color|drawable|layout|mipmap|string|style|xml)'
  const references = [...xmlFiles, ...kotlinFiles].flatMap((file) =>
    findCaptures(
      readText(file),
      new RegExp(`(?:[">]@|(?<![\\w.])R\\.)(${types}[/.]\\w+)`, 'g')
    ).map((reference) => reference.replace('.', '/'))
  )

  expect(
    references.filter(
      (name) => !resources.includes(name) && !name.startsWith('drawable/abc_')
    )
  ).toEqual([])
})

it('derives every React activity from SecureReactActivity', () => {
  const directSubclasses = kotlinFiles.filter((file) =>
    /:\s*ReactActivity\(\)/.test(readText(file))
  )

  expect(directSubclasses.map((file) => path.basename(file))).toEqual([
    'SecureReactActivity.kt'
  ])
})

it.each(manifestFiles)('switches system backup off in %s', (file) => {
  expect(readText(file)).toContain('android:allowBackup="false"')
})

it('signs a release with the release key', () => {
  expect(readText('android/app/build.gradle')).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/
  )
})
