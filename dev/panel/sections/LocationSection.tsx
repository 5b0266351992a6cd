import { useId } from 'react'
import { useStore } from 'zustand'
import { SAMPLE_COORDINATES } from '../../stand-ins/locationStandIn'
import { Select } from '../controls'
import type { PanelSection, SectionProps } from '../panelSection'

function LocationControls({ device: { location } }: SectionProps) {
  const state = useStore(location.store)
  return (
    <>
      <div className="row">
        <button onClick={() => location.update(SAMPLE_COORDINATES.home)}>
          Home
        </button>
        <button onClick={() => location.update(SAMPLE_COORDINATES.office)}>
          Office
        </button>
        <button onClick={() => location.update(SAMPLE_COORDINATES.abroad)}>
          Abroad
        </button>
      </div>
      <DegreesField
        label="Latitude"
        value={state.latitude}
        onChange={(latitude) => location.update({ latitude })}
      />
      <DegreesField
        label="Longitude"
        value={state.longitude}
        onChange={(longitude) => location.update({ longitude })}
      />
      <Select
        label="Accuracy"
        value={String(state.accuracyM)}
        options={[
          ['20', '20 m'],
          ['150', '150 m'],
          ['3000', '3 km']
        ]}
        onChange={(value) => location.update({ accuracyM: Number(value) })}
      />
      <Select
        label="Fix arrives"
        value={String(state.delayMs)}
        options={[
          ['0', 'At once'],
          ['3000', 'After 3 s'],
          ['12000', 'After 12 s'],
          ['Infinity', 'Never']
        ]}
        onChange={(value) => location.update({ delayMs: Number(value) })}
      />
      <Select
        label="Permission"
        value={state.isPermitted ? 'granted' : 'denied'}
        options={[
          ['granted', 'Granted'],
          ['denied', 'Denied']
        ]}
        onChange={(value) =>
          location.update({ isPermitted: value === 'granted' })
        }
      />
      <Select
        label="Fix source"
        value={state.isMocked ? 'mocked' : 'real'}
        options={[
          ['real', 'Real'],
          ['mocked', 'Mocked']
        ]}
        onChange={(value) => location.update({ isMocked: value === 'mocked' })}
      />
    </>
  )
}

interface DegreesFieldProps {
  label: string
  value: number
  onChange: (value: number) => void
}

function DegreesField({ label, value, onChange }: DegreesFieldProps) {
  const id = useId()
  return (
    <div className="select">
      <label htmlFor={id}>{label}</label>
      <input
        key={value}
        id={id}
        type="number"
        step="any"
        defaultValue={value}
        onBlur={({ target }) => onChange(Number(target.value))}
      />
    </div>
  )
}

export const section: PanelSection = {
  title: 'Location',
  order: 65,
  Content: LocationControls
}
