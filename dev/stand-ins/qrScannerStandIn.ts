import {
  type ComponentType,
  createElement,
  useEffect,
  useEffectEvent
} from 'react'
import { useStore } from 'zustand'
import { createStore } from 'zustand/vanilla'
import type {
  CameraViewProps,
  QrImageResult,
  QrScanner
} from '../../mobile-app/src/services/qrScanner'
import { createSystemDialog } from './systemDialog'

const SCAN_INTERVAL_MS = 500

/** What is in front of the camera. */
export interface CameraScene {
  /** Null for a picture without a QR code. */
  text: string | null
  imageUrl?: string
}

export interface CameraPictureProps {
  scene: CameraScene | null
  isTorchOn: boolean
}

interface QrScannerState {
  camera: 'allowed' | 'denied' | 'broken'
  scene: CameraScene | null
}

/** `CameraPicture` draws the viewfinder. Without it the camera renders nothing. */
export function createQrScannerStandIn(
  CameraPicture?: ComponentType<CameraPictureProps>
) {
  const store = createStore<QrScannerState>(() => ({
    camera: 'allowed',
    scene: null
  }))
  const photoPicker = createSystemDialog<'photo', QrImageResult>()

  function CameraView(props: CameraViewProps) {
    const { camera, scene } = useStore(store)
    const reportCode = useEffectEvent(props.onCodeScanned)
    const reportError = useEffectEvent(props.onError)
    const textInView = props.isActive ? (scene?.text ?? null) : null

    useEffect(() => {
      if (camera === 'broken') reportError(new Error('camera failed to start'))
      if (camera !== 'allowed' || textInView === null) return undefined
      reportCode(textInView)
      const timer = setInterval(() => reportCode(textInView), SCAN_INTERVAL_MS)
      return () => clearInterval(timer)
    }, [camera, textInView])

    return CameraPicture
      ? createElement(CameraPicture, { scene, isTorchOn: props.isTorchOn })
      : null
  }

  const service: QrScanner = {
    CameraView,
    requestCameraPermission: async () => store.getState().camera !== 'denied',
    scanPhoto: () => photoPicker.open('photo')
  }

  return {
    service,
    store,
    photoPicker,
    setCamera: (camera: QrScannerState['camera']) => store.setState({ camera }),
    /** The code stays in view, and is reported repeatedly, until `hideCode`. */
    showCode: (text: string | null, imageUrl?: string) =>
      store.setState({ scene: { text, imageUrl } }),
    hideCode: () => store.setState({ scene: null })
  }
}
