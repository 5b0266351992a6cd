import './src/polyfills'
import { AppRegistry } from 'react-native'
import { createSheetServices } from './src/adapters/createSheetServices'
import { CredentialSheet } from './src/CredentialSheet'

function Root({ requestId, requestJson }) {
  return (
    <CredentialSheet
      services={createSheetServices()}
      requestId={requestId}
      requestJson={requestJson}
    />
  )
}

AppRegistry.registerComponent('SixfoldCredentialSheet', () => Root)
