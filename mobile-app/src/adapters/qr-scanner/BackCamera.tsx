import { useState, type ComponentProps } from 'react'
import { StyleSheet } from 'react-native'
import { Camera, useCameraDevice } from 'react-native-vision-camera'
import type { CameraViewProps } from '../../services/qrScanner'

type BackCameraProps = Omit<CameraViewProps, 'onCodeScanned'> &
  Pick<
    ComponentProps<typeof Camera>,
    'outputs' | 'ref' | 'onPreviewStarted' | 'onPreviewStopped'
  >

export function BackCamera({ isTorchOn, ...cameraProps }: BackCameraProps) {
  const device = useCameraDevice('back')
  const [isRunning, setIsRunning] = useState(false)
  // Any torchMode, even 'off', is an error on a camera that is stopped or has no torch.
  const canSetTorch = isRunning && device?.hasTorch
  const torchMode = isTorchOn ? 'on' : 'off'

  return (
    <Camera
      {...cameraProps}
      device="back"
      style={StyleSheet.absoluteFill}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
    />
  )
}
