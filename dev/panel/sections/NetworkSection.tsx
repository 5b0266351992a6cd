import { useStore } from 'zustand'
import { previewOptions } from '../../preview/previewOptions'
import type { PanelSection, SectionProps } from '../panelSection'
import { usePolledValue } from '../usePolledValue'

function openOtherDevice() {
  const otherName = previewOptions.device === 'second' ? 'default' : 'second'
  window.open(`/?device=${otherName}`, `sixfold-${otherName}`)
}

function NetworkControls({ device: { network } }: SectionProps) {
  const { isOnline } = useStore(network.store)
  const sentCount = usePolledValue(() => network.getSentMessages().length)

  return (
    <>
      <div className="row">
        <button onClick={() => network.setAirplaneMode(isOnline)}>
          {isOnline ? 'Turn on airplane mode' : 'Turn off airplane mode'}
        </button>
        <button onClick={openOtherDevice}>Open the other device</button>
      </div>
      <p>Requests and socket messages sent: {sentCount}.</p>
    </>
  )
}

export const section: PanelSection = {
  title: 'Network',
  order: 76,
  Content: NetworkControls
}
