import type { CameraPictureProps } from '../stand-ins/qrScannerStandIn'

export function CameraPicture({ scene, isTorchOn }: CameraPictureProps) {
  return (
    <div className="camera-picture" data-torch={isTorchOn}>
      {scene?.imageUrl && <img src={scene.imageUrl} alt="" />}
    </div>
  )
}
