const reactNativePreset = require('@react-native/jest-preset')

/** Packages that are published only as ES modules, which Jest must transform. */
const ES_MODULE_PACKAGES = [
  '@formatjs',
  '@noble',
  '@orpc',
  '@otplib',
  '@peculiar',
  '@scure',
  '@simplewebauthn',
  'asn1js',
  'cborg',
  'jose',
  'otpauth',
  'pbf'
]

const REACT_NATIVE_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'react-native[^/]*',
  'standard-navigation'
]

const ignoreAllExcept = (packages) => [
  `/node_modules/(?!(${packages.join('|')})/)`
]

const SOURCE_FILE_PATTERN = '\\.(js|mjs|ts|tsx)$'

const commonOptions = {
  roots: ['dev', 'mobile-app/src', 'test', 'vault-core/src'].map(
    (directory) => `<rootDir>/${directory}`
  ),
  testPathIgnorePatterns: ['/node_modules/', '/build/', '<rootDir>/test/e2e/']
}

module.exports = {
  // With a cold cache, a file's first test also transforms the modules that load lazily.
  testTimeout: 90_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testMatch: ['**/*.spec.ts'],
      resolver: '<rootDir>/test/support/jestResolver.js',
      transform: {
        [SOURCE_FILE_PATTERN]: [
          'babel-jest',
          {
            babelrc: false,
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: [
              '@lingui/babel-plugin-lingui-macro',
              '@babel/plugin-transform-export-namespace-from',
              '@babel/plugin-transform-dynamic-import',
              '@babel/plugin-transform-modules-commonjs'
            ]
          }
        ]
      },
      transformIgnorePatterns: ignoreAllExcept(ES_MODULE_PACKAGES)
    },
    {
      ...commonOptions,
      ...reactNativePreset,
      displayName: 'app',
      testMatch: ['**/*.spec.tsx'],
      resolver: '<rootDir>/test/support/jestResolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpUiLibraries.ts'],
      transform: {
        [SOURCE_FILE_PATTERN]: [
          'babel-jest',
          {
            babelrc: false,
            configFile: require.resolve('./mobile-app/babel.config.js'),
            // Metro handles import() itself, so the app's configuration leaves it untouched.
            plugins: ['@babel/plugin-transform-dynamic-import']
          }
        ],
        '\\.(png|ttf)$':
          require.resolve('@react-native/jest-preset/jest/assetFileTransformer')
      },
      transformIgnorePatterns: ignoreAllExcept([
        ...ES_MODULE_PACKAGES,
        ...REACT_NATIVE_PACKAGES
      ])
    }
  ]
}
