/** Each language under its own name, in the picker's order. */
export const LANGUAGE_NAMES = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pl: 'Polski',
  'pt-BR': 'Português (Brasil)',
  ru: 'Русский',
  ar: 'العربية',
  ko: '한국어',
  ja: '日本語',
  'zh-Hans': '简体中文'
}

export type Language = keyof typeof LANGUAGE_NAMES
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[]

const TRADITIONAL_CHINESE_TAG = /^zh-(Hant|TW|HK|MO)\b/i

export function matchLanguage(tag: string): Language | undefined {
  if (TRADITIONAL_CHINESE_TAG.test(tag)) return undefined
  const getPrimarySubtag = (text: string) => text.split('-')[0]!.toLowerCase()
  return LANGUAGES.find(
    (language) => getPrimarySubtag(language) === getPrimarySubtag(tag)
  )
}

/** The user's choice, else the first of the device's languages that has a catalog, else English. */
export function resolveLanguage(
  preference: string | null,
  deviceTags: string[]
): Language {
  const tags = preference === null ? deviceTags : [preference, ...deviceTags]
  return tags.map(matchLanguage).find(Boolean) ?? 'en'
}
