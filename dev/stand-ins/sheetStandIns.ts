import type { SheetServices } from '../../mobile-app/src/services/sheetServices'
import { createAppLifecycleStandIn } from './appLifecycleStandIn'
import { serveAssetLinks } from './sampleSite'
import type { SimulatedDevice } from './simulatedDevice'

/** Never answers and ignores the timeout, so that a scenario can show the wait. */
export const STALLED_SITE_URL = 'https://stalled.example.com'

/** The sheet is in the foreground while the app is not, and the sample site answers it instead of the internet. */
export function createSheetStandIns({
  services
}: SimulatedDevice): SheetServices {
  const { network } = services
  return {
    ...services,
    appLifecycle: createAppLifecycleStandIn().service,
    network: {
      ...network,
      async fetch(request) {
        if (!network.isOnline()) throw new TypeError('Network request failed')
        if (request.url.startsWith(STALLED_SITE_URL))
          return new Promise(() => {})
        return serveAssetLinks(request)
      }
    }
  }
}
