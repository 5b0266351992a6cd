import { useState } from 'react'
import { useStore } from 'zustand'
import { SAMPLE_OTP_URI } from '../../sample-vault/sampleItems'
import type { PanelSection, SectionProps } from '../panelSection'

function LinksControls({ device, session }: SectionProps) {
  const [url, setUrl] = useState(SAMPLE_OTP_URI)
  const lastOpenedUrl = useStore(device.links.store).openedUrls.at(-1)

  function openLink() {
    device.appLifecycle.moveToForeground()
    device.links.sendUrl(url)
  }

  return (
    <>
      <input
        type="text"
        aria-label="Link"
        value={url}
        onChange={(event) => setUrl(event.target.value)}
      />
      <div className="row">
        <button onClick={openLink}>Open link</button>
        <button onClick={() => session.launchApp(device, url)}>
          Launch app with link
        </button>
      </div>
      {lastOpenedUrl && <p>The app opened {lastOpenedUrl}</p>}
    </>
  )
}

export const section: PanelSection = {
  title: 'Links',
  order: 60,
  Content: LinksControls
}
