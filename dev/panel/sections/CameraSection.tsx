import { useStore } from 'zustand'
import { decodeQrImage, renderQrImage } from '../../preview/qrImages'
import { SAMPLE_OTP_URI } from '../../sample-vault/sampleItems'
import { FileButton, Select } from '../controls'
import type { PanelSection, SectionProps } from '../panelSection'

function CameraControls({ device: { qrScanner } }: SectionProps) {
  const { camera, scene } = useStore(qrScanner.store)
  const { request } = useStore(qrScanner.photoPicker.store)

  async function showImage(image: Blob) {
    qrScanner.showCode(await decodeQrImage(image), URL.createObjectURL(image))
  }

  async function showSampleImage() {
    const response = await fetch(await renderQrImage(SAMPLE_OTP_URI))
    await showImage(await response.blob())
  }

  async function choosePhoto(image: Blob) {
    const text = await decodeQrImage(image)
    qrScanner.photoPicker.answer(
      text === null ? { status: 'noCode' } : { status: 'success', text }
    )
  }

  return (
    <>
      {request && (
        <div className="row">
          <FileButton
            label="Choose photo"
            accept="image/*"
            isPrimary
            onFile={choosePhoto}
          />
          <button
            onClick={() =>
              qrScanner.photoPicker.answer({ status: 'cancelled' })
            }
          >
            Close photo picker
          </button>
        </div>
      )}
      <div className="row">
        <button onClick={() => void showSampleImage()}>Show sample QR</button>
        <FileButton label="Show image" accept="image/*" onFile={showImage} />
        <button disabled={!scene} onClick={qrScanner.hideCode}>
          Hide
        </button>
      </div>
      <p>
        {scene
          ? `In view: ${scene.text ?? 'an image without a QR code'}`
          : 'Nothing is in view.'}
      </p>
      <Select
        label="Access"
        value={camera}
        options={[
          ['allowed', 'Allowed'],
          ['denied', 'Denied'],
          ['broken', 'Camera fails']
        ]}
        onChange={qrScanner.setCamera}
      />
    </>
  )
}

export const section: PanelSection = {
  title: 'Camera',
  order: 30,
  Content: CameraControls
}
