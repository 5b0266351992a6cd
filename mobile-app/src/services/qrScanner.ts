import type { ComponentType } from 'react'

export interface CameraViewProps {
  isActive: boolean
  isTorchOn: boolean
  /** Called repeatedly while a code is in view. */
  onCodeScanned: (text: string) => void
  /** The camera is absent or failed to start. */
  onError: (error: Error) => void
}

export type QrImageResult =
  | { status: 'success'; text: string }
  | { status: 'cancelled' | 'noCode' }

export interface QrScanner {
  /** The camera's picture. It fills its parent. */
  CameraView: ComponentType<CameraViewProps>
  /** Prompts if the user has not decided yet. Resolves to whether the camera may be used. */
  requestCameraPermission(): Promise<boolean>
  /** Opens the photo picker and decodes the chosen image. */
  scanPhoto(): Promise<QrImageResult>
}
