import { LANGUAGES } from '../../mobile-app/src/locales/languages'
import { findFiles, readText } from './projectFiles'

const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en')
const ANDROID_QUALIFIERS: Record<string, string> = {
  'pt-BR': 'pt',
  'zh-Hans': 'b+zh+Hans'
}

function listStringNames(file: string): string[] {
  return [...readText(file).matchAll(/<string name="(\w+)">/g)].map(
    ([, name]) => name!
  )
}

describe.each(findFiles('android', /\/values\/strings\.xml$/))('%s', (file) => {
  it.each(TRANSLATED_LANGUAGES)('is translated into %s', (language) => {
    const translatedFile = file.replace(
      '/values/',
      `/values-${ANDROID_QUALIFIERS[language] ?? language}/`
    )

    expect(listStringNames(translatedFile)).toEqual(listStringNames(file))
  })
})

describe.each(findFiles('ios', /\.xcstrings$/))('%s', (file) => {
  it.each(TRANSLATED_LANGUAGES)('is translated into %s', (language) => {
    const { strings } = JSON.parse(readText(file)) as {
      strings: Record<string, { localizations?: Record<string, unknown> }>
    }

    expect(
      Object.keys(strings).filter(
        (key) => !strings[key]!.localizations?.[language]
      )
    ).toEqual([])
  })
})
