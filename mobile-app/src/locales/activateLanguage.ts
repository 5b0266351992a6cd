import { i18n, type Messages } from '@lingui/core'
import { matchLanguage, resolveLanguage, type Language } from './languages'

/** Only the active catalog is evaluated. */
const CATALOG_LOADERS: Record<Language, () => Promise<{ messages: Messages }>> =
  {
    ar: () => import('./ar/messages'),
    de: () => import('./de/messages'),
    en: () => import('./en/messages'),
    es: () => import('./es/messages'),
    fr: () => import('./fr/messages'),
    it: () => import('./it/messages'),
    ja: () => import('./ja/messages'),
    ko: () => import('./ko/messages'),
    pl: () => import('./pl/messages'),
    'pt-BR': () => import('./pt-BR/messages'),
    ru: () => import('./ru/messages'),
    'zh-Hans': () => import('./zh-Hans/messages')
  }

// Lingui renders nothing without an active locale, and the splash screen comes before any catalog.
i18n.loadAndActivate({ locale: 'en', messages: {} })

export async function activateLanguage(
  preference: string | null,
  deviceTags: string[]
): Promise<void> {
  const language = resolveLanguage(preference, deviceTags)
  const { messages } = await CATALOG_LOADERS[language]()
  // The device's own tag, such as en-GB, gives dates and numbers their regional format.
  const regionalTag = deviceTags.find((tag) => matchLanguage(tag) === language)
  i18n.loadAndActivate({
    locale: language,
    locales: [regionalTag ?? language],
    messages
  })
}
