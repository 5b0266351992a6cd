import { startBackend, type Backend } from '../../dev/backend/startBackend'
import { createDeviceInfoStandIn } from '../../dev/stand-ins/deviceInfoStandIn'
import { getPrivacyPolicyUrl } from '../../mobile-app/src/screens/settings/privacyPolicy'

/** Includes a first compilation of the server. */
const START_TIMEOUT_MS = 15 * 60_000

let backend: Backend

beforeAll(async () => {
  backend = await startBackend()
}, START_TIMEOUT_MS)

afterAll(() => backend.stop())

it('serves the privacy page at the URL that the app opens', async () => {
  const deviceInfo = createDeviceInfoStandIn({
    apiBaseUrl: backend.url
  }).service

  const response = await fetch(getPrivacyPolicyUrl(deviceInfo))

  expect(await response.text()).toContain('<title>Sixfold privacy</title>')
})
