import * as fileSystem from '@dr.pogodin/react-native-fs'
import * as picker from '@react-native-documents/picker'
import * as iap from 'react-native-iap'
import * as base64 from 'react-native-quick-base64'
import NativeCredentialProvider from '../../specs/NativeCredentialProvider'
import type { Services } from '../services/services'
import { createBillingAdapter } from './billingAdapter'
import { createSheetServices } from './createSheetServices'
import { excludeSheetForeground } from './excludeSheetForeground'
import { createFilesAdapter } from './filesAdapter'
import { linksAdapter } from './linksAdapter'
import { qrScannerAdapter } from './qr-scanner/qrScannerAdapter'

export function createServices(): Services {
  const sheetServices = createSheetServices()
  const { platform } = sheetServices.deviceInfo
  return {
    ...sheetServices,
    appLifecycle: excludeSheetForeground(sheetServices.appLifecycle, () =>
      NativeCredentialProvider.isSheetCurrent()
    ),
    billing: createBillingAdapter(iap),
    files: createFilesAdapter({ platform, base64, fileSystem, picker }),
    links: linksAdapter,
    qrScanner: qrScannerAdapter
  }
}
