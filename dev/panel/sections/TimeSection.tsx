import { useStore } from 'zustand'
import type { PanelSection, SectionProps } from '../panelSection'
import { usePolledValue } from '../usePolledValue'

const DURATIONS = [
  { label: '+10 s', durationMs: 10_000 },
  { label: '+1 min', durationMs: 60_000 },
  { label: '+1 hour', durationMs: 3_600_000 },
  { label: '+31 days', durationMs: 31 * 86_400_000 }
]

function TimeControls({ device, session }: SectionProps) {
  const { appLifecycle, clock } = device
  const { state } = useStore(appLifecycle.store)
  const timeText = usePolledValue(() =>
    new Date(clock.service.getTime()).toLocaleString()
  )

  function advanceClock(durationMs: number) {
    clock.advance(durationMs)
    session.scheduleSave()
  }

  function resetTime() {
    clock.setTime(Date.now())
    session.scheduleSave()
  }

  return (
    <>
      <div className="row">
        {state === 'background' ? (
          <button className="primary" onClick={appLifecycle.moveToForeground}>
            Return to app
          </button>
        ) : (
          <button onClick={appLifecycle.moveToBackground}>
            Send to background
          </button>
        )}
        <button onClick={resetTime}>Use real time</button>
      </div>
      <div className="row">
        {DURATIONS.map(({ label, durationMs }) => (
          <button key={label} onClick={() => advanceClock(durationMs)}>
            {label}
          </button>
        ))}
      </div>
      <p>
        The app is {state === 'background' ? 'in the background' : state}. The
        phone’s time is {timeText}.
      </p>
    </>
  )
}

export const section: PanelSection = {
  title: 'Background and time',
  order: 50,
  Content: TimeControls
}
