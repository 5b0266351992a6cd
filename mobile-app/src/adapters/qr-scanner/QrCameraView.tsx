import {
  isScannedCode,
  useObjectOutput,
  type ScannedObjectType
} from 'react-native-vision-camera'
import type { CameraViewProps } from '../../services/qrScanner'
import { BackCamera } from './BackCamera'

const OBJECT_TYPES: ScannedObjectType[] = ['qr']

/** Uses the detector of iOS. Metro resolves QrCameraView.android.tsx on Android, where useObjectOutput throws. */
export function QrCameraView({
  onCodeScanned,
  ...cameraProps
}: CameraViewProps) {
  const objectOutput = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value
      if (text) onCodeScanned(text)
    }
  })

  return <BackCamera {...cameraProps} outputs={[objectOutput]} />
}
