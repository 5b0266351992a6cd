const { formatter } = require('@lingui/format-po')

module.exports = {
  sourceLocale: 'en',
  locales: [
    'en',
    'ar',
    'de',
    'es',
    'fr',
    'it',
    'ja',
    'ko',
    'pl',
    'pt-BR',
    'ru',
    'zh-Hans'
  ],
  catalogs: [
    {
      path: '<rootDir>/mobile-app/src/locales/{locale}/messages',
      include: ['<rootDir>/mobile-app/src'],
      exclude: ['**/*.spec.*', '**/*.d.ts', '**/*.generated.*']
    }
  ],
  compileNamespace: 'ts',
  format: formatter({ origins: false })
}
