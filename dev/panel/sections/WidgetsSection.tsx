import { useStore } from 'zustand'
import { Select } from '../controls'
import type { PanelSection, SectionProps } from '../panelSection'

function WidgetsControls({ device: { widgets } }: SectionProps) {
  const { payload, liveActivity, watchState, isLiveActivityAllowed } = useStore(
    widgets.store
  )

  return (
    <>
      {payload === null ? (
        <p>Nothing is published.</p>
      ) : (
        <output
          aria-label="Published payload"
          style={{ whiteSpace: 'pre-wrap' }}
        >
          {payload.replaceAll('\t', ' · ')}
        </output>
      )}
      {liveActivity && (
        <output aria-label="Live activity">
          {liveActivity.issuer}: {liveActivity.code} until{' '}
          {new Date(liveActivity.expiresAt).toLocaleTimeString()}, then{' '}
          {liveActivity.nextCode}
        </output>
      )}
      <Select
        label="Watch"
        value={watchState}
        options={[
          ['ready', 'Has the app'],
          ['appNotInstalled', 'Lacks the app'],
          ['notPaired', 'Not paired']
        ]}
        onChange={widgets.setWatchState}
      />
      <Select
        label="Live activities"
        value={isLiveActivityAllowed ? 'allowed' : 'denied'}
        options={[
          ['allowed', 'Allowed'],
          ['denied', 'Denied']
        ]}
        onChange={(value) =>
          widgets.setLiveActivityAllowed(value === 'allowed')
        }
      />
    </>
  )
}

export const section: PanelSection = {
  title: 'Widgets and watch',
  order: 78,
  Content: WidgetsControls
}
