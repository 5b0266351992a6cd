import { resolveLanguage } from './languages'

describe('resolveLanguage', () => {
  it.each([
    [['de-AT'], 'de'],
    [['pt-PT'], 'pt-BR'],
    [['zh-CN'], 'zh-Hans'],
    [['zh-Hans-HK'], 'zh-Hans'],
    [['zh-Hant-TW', 'ja-JP'], 'ja'],
    [['sv-SE', 'fr-CA'], 'fr'],
    [['sv-SE'], 'en'],
    [[], 'en']
  ])(
    'follows the device languages %j to %s',
    (deviceTags, expectedLanguage) => {
      expect(resolveLanguage(null, deviceTags)).toBe(expectedLanguage)
    }
  )

  it('prefers the language that the user chose', () => {
    expect(resolveLanguage('ar', ['de-DE'])).toBe('ar')
  })
})
