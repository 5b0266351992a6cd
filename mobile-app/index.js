import './src/polyfills'
import { AppRegistry } from 'react-native'
import { name as appName } from './app.json'
import { createServices } from './src/adapters/createServices'
import { App } from './src/App'

const services = createServices()

function Root() {
  return <App services={services} />
}

AppRegistry.registerComponent(appName, () => Root)
