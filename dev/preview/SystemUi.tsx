import { useStore } from 'zustand'
import type { SimulatedDevice } from '../stand-ins/simulatedDevice'

/** What the operating system draws over the app. */
export function SystemUi({ device }: { device: SimulatedDevice }) {
  const lifecycle = useStore(device.appLifecycle.store).state
  const prompt = useStore(device.biometrics.prompt.store).request
  const sheetRequest = useStore(device.credentialProvider.store).request
  const photoRequest = useStore(device.qrScanner.photoPicker.store).request
  const fileRequest = useStore(device.files.picker.store).request

  return (
    <>
      {prompt && (
        <SystemDialog
          title={prompt.title}
          hint="Approve or cancel in the panel."
        />
      )}
      {photoRequest && (
        <SystemDialog title="Photos" hint="Choose a photo in the panel." />
      )}
      {fileRequest && (
        <SystemDialog title="Files" hint="Choose a file in the panel." />
      )}
      {lifecycle === 'background' && !sheetRequest && (
        <div className="home-screen">
          <button onClick={device.appLifecycle.moveToForeground}>
            Open Sixfold
          </button>
        </div>
      )}
      <div className="status-bar" aria-hidden>
        <span>9:41</span>
        <svg width="70" height="13" viewBox="0 0 70 13" fill="currentColor">
          <rect y="8" width="3" height="4" rx="1" />
          <rect x="4.7" y="5.5" width="3" height="6.5" rx="1" />
          <rect x="9.4" y="3" width="3" height="9" rx="1" />
          <rect x="14.1" y="0.5" width="3" height="11.5" rx="1" />
          <path
            d="M24 4.6a10 10 0 0 1 14 0M26.9 7.6a5.9 5.9 0 0 1 8.2 0"
            fill="none"
            stroke="currentColor"
            strokeWidth="2"
          />
          <path d="m31 12.4-2.4-2.5a3.4 3.4 0 0 1 4.8 0z" />
          <rect x="45" y="0.5" width="22" height="12" rx="3.5" />
          <path d="M68 4.5a2.1 2.1 0 0 1 0 4z" />
        </svg>
      </div>
      <div className="home-indicator" />
    </>
  )
}

function SystemDialog({ title, hint }: { title: string; hint: string }) {
  return (
    <div className="system-dialog">
      <p>
        <strong>{title}</strong>
        {hint}
      </p>
    </div>
  )
}
