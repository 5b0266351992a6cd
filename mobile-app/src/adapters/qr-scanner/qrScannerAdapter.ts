import { VisionCamera } from 'react-native-vision-camera'
import NativeQrPhotoScanner from '../../../specs/NativeQrPhotoScanner'
import type { QrScanner } from '../../services/qrScanner'
import { QrCameraView } from './QrCameraView'

export const qrScannerAdapter: QrScanner = {
  CameraView: QrCameraView,

  requestCameraPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' ||
    VisionCamera.requestCameraPermission(),

  async scanPhoto() {
    const result = await NativeQrPhotoScanner.scanPhoto()
    if (!result) return { status: 'cancelled' }
    if (!result.text) return { status: 'noCode' }
    return { status: 'success', text: result.text }
  }
}
