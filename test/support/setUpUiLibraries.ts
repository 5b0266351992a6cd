// The Jest set-up that each UI library documents. Device services are never mocked: tests inject stand-ins.
import '@shopify/flash-list/jestSetup'
import 'react-native-gesture-handler/jestSetup'
import { configure } from '@testing-library/react-native'

// The default of 1 second is shorter than a key derivation on a busy machine.
configure({ asyncUtilTimeout: 15_000 })

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
)
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>(
      'react-native-safe-area-context/jest/mock'
    ).default
)
