import './src/polyfills'
import { AppRegistry } from 'react-native'
import { initialWindowMetrics } from 'react-native-safe-area-context'
// On Android the AutoFill sheet runs in the app's JavaScript runtime.
import './credentialSheet'
import { name as appName } from './app.json'
import { createServices } from './src/adapters/createServices'
import { App } from './src/App'

const services = createServices()

function Root() {
  return <App services={services} initialMetrics={initialWindowMetrics} />
}

AppRegistry.registerComponent(appName, () => Root)
