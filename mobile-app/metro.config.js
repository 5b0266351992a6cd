const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

// metro-core calls Promise.withResolvers, which Node.js 20 does not implement.
Promise.withResolvers ??= function withResolvers() {
  const resolvers = {}
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject })
  )
  return resolvers
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  server: {
    // A debug build requests lazy bundles, whose URLs cannot name a module outside this directory.
    rewriteRequestUrl: (url) => url.replace('lazy=true', 'lazy=false')
  },
  watchFolders: [
    path.resolve(__dirname, '../node_modules'),
    path.resolve(__dirname, '../vault-core')
  ]
})
