import { useStore } from 'zustand'
import type { SimulatedDevice } from '../stand-ins/simulatedDevice'

/** What the operating system draws over the app. */
export function SystemUi({ device }: { device: SimulatedDevice }) {
  const lifecycle = useStore(device.appLifecycle.store).state
  const prompt = useStore(device.biometrics.prompt.store).request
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
      {lifecycle === 'background' && (
        <div className="home-screen">
          <button onClick={device.appLifecycle.moveToForeground}>
            Open Sixfold
          </button>
        </div>
      )}
      <StatusBar />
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

/** Each half is a contrast filter, clipped to the shape of its symbols. */
function StatusBar() {
  return (
    <div className="status-bar" aria-hidden>
      <div style={{ clipPath: 'url(#status-time)' }} />
      <div style={{ clipPath: 'url(#status-icons)' }} />
      <svg width="0" height="0">
        <clipPath id="status-time">
          <text x="12" y="12.5">
            9:41
          </text>
        </clipPath>
        <clipPath id="status-icons">
          <rect y="8" width="3" height="4" rx="1" />
          <rect x="4.7" y="5.5" width="3" height="6.5" rx="1" />
          <rect x="9.4" y="3" width="3" height="9" rx="1" />
          <rect x="14.1" y="0.5" width="3" height="11.5" rx="1" />
          <path d="M23.3 3.9a11 11 0 0 1 15.4 0l-1.4 1.4a9 9 0 0 0-12.6 0zM26.2 6.9a6.9 6.9 0 0 1 9.6 0l-1.4 1.4a4.9 4.9 0 0 0-6.8 0zM31 12.4l-2.3-2.5a3.4 3.4 0 0 1 4.6 0z" />
          <rect x="45" y="0.5" width="22" height="12" rx="3.5" />
          <path d="M68 4.5a2.1 2.1 0 0 1 0 4z" />
        </clipPath>
      </svg>
    </div>
  )
}
