import { useStore } from 'zustand'
import { SAMPLE_PASSWORD } from '../../sample-vault/seedVault'
import type { PanelSection, SectionProps } from '../panelSection'
import { usePolledValue } from '../usePolledValue'

function DeviceControls({ device, session }: SectionProps) {
  const { database, files } = device
  const isDiskFull = usePolledValue(database.isDiskFull)
  const { isBlocked } = useStore(device.screenCapture.store)

  function toggleFullDisk() {
    if (isDiskFull) database.freeDisk()
    else database.fillDisk()
    files.setSaveOutcome(isDiskFull ? 'success' : 'diskFull')
  }

  return (
    <>
      <div className="row">
        <button
          className="primary"
          onClick={() => void session.loadSampleVault()}
        >
          Load sample vault
        </button>
        <button onClick={session.eraseDevice}>Erase device</button>
      </div>
      <p>
        Both replace this device’s vault. The sample’s master password is “
        {SAMPLE_PASSWORD}”.
      </p>
      <div className="row">
        <button onClick={() => session.launchApp(device)}>Restart app</button>
        <button onClick={toggleFullDisk}>
          {isDiskFull ? 'Free the disk' : 'Fill the disk'}
        </button>
      </div>
      <p>Screenshots are {isBlocked ? 'blocked' : 'allowed'}.</p>
    </>
  )
}

export const section: PanelSection = {
  title: 'Device',
  order: 10,
  Content: DeviceControls
}
