const resolveForReanimated = require('react-native-reanimated/jest/resolver')

/** Packages whose `exports` map has no `require` or `default` condition. */
const IMPORT_ONLY_PACKAGE_PATTERN = /^cborg($|\/)/

module.exports = (request, options) =>
  resolveForReanimated(
    request,
    IMPORT_ONLY_PACKAGE_PATTERN.test(request)
      ? { ...options, conditions: ['import'] }
      : options
  )
