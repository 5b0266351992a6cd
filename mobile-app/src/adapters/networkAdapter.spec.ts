import type {
  NetInfoChangeHandler,
  NetInfoConfiguration,
  NetInfoState
} from '@react-native-community/netinfo'
import { createNetworkAdapter } from './networkAdapter'

function createAdapter() {
  const configure = jest.fn<void, [Partial<NetInfoConfiguration>]>()
  let listener: NetInfoChangeHandler
  const network = createNetworkAdapter({
    configure,
    addEventListener(newListener) {
      listener = newListener
      return () => {}
    }
  })
  const reportConnection = (isConnected: boolean | null) =>
    listener({ isConnected } as NetInfoState)
  return { network, configure, reportConnection }
}

it('switches off NetInfo’s requests to a third party', () => {
  const { configure } = createAdapter()

  expect(configure.mock.calls[0]![0].reachabilityShouldRun?.()).toBe(false)
})

it('counts an unknown state as online', () => {
  const { network, reportConnection } = createAdapter()

  reportConnection(null)

  expect(network.isOnline()).toBe(true)
})

it('reports only changes', () => {
  const { network, reportConnection } = createAdapter()
  const states: boolean[] = []
  network.subscribe((isOnline) => states.push(isOnline))

  for (const isConnected of [true, false, false, true])
    reportConnection(isConnected)

  expect(states).toEqual([false, true])
})
