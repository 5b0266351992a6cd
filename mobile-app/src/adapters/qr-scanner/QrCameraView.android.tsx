import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { fromByteArray } from 'react-native-quick-base64'
import type { CameraRef } from 'react-native-vision-camera'
import NativeQrFrameDecoderAndroid from '../../../specs/NativeQrFrameDecoderAndroid'
import type { CameraViewProps } from '../../services/qrScanner'
import { BackCamera } from './BackCamera'
import { startFramePolling } from './framePolling'

const JPEG_QUALITY = 80

async function decodeSnapshot(camera: CameraRef): Promise<string | null> {
  const snapshot = await camera.takeSnapshot()
  try {
    const jpeg = await snapshot.toEncodedImageDataAsync('jpg', JPEG_QUALITY)
    return await NativeQrFrameDecoderAndroid.decodeFrame(
      fromByteArray(new Uint8Array(jpeg.buffer))
    )
  } finally {
    snapshot.dispose()
  }
}

/** Decodes preview snapshots with ZXing. The camera library's own scanner links ML Kit, which reports usage to Google. */
export function QrCameraView({
  onCodeScanned,
  ...cameraProps
}: CameraViewProps) {
  const cameraRef = useRef<CameraRef>(null)
  const [hasPreview, setHasPreview] = useState(false)
  const isScanning = cameraProps.isActive && hasPreview
  const reportCode = useEffectEvent(onCodeScanned)
  const reportError = useEffectEvent(cameraProps.onError)

  useEffect(() => {
    if (!isScanning) return
    return startFramePolling({
      decodeFrame: async () =>
        cameraRef.current && decodeSnapshot(cameraRef.current),
      onCodeScanned: (text) => reportCode(text),
      onError: (error) => reportError(error)
    })
  }, [isScanning])

  return (
    <BackCamera
      {...cameraProps}
      ref={cameraRef}
      onPreviewStarted={() => setHasPreview(true)}
      onPreviewStopped={() => setHasPreview(false)}
    />
  )
}
