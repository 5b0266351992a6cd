import { useStore } from 'zustand'
import { Select } from '../controls'
import type { PanelSection, SectionProps } from '../panelSection'

function BiometricsControls({ device }: SectionProps) {
  const { biometrics, keystore } = device
  const { biometryType, outcome } = useStore(biometrics.store)
  const { request } = useStore(biometrics.prompt.store)

  return (
    <>
      <div className="row">
        <button
          className="primary"
          disabled={!request}
          onClick={() => biometrics.prompt.answer('success')}
        >
          Approve
        </button>
        <button
          disabled={!request}
          onClick={() => biometrics.prompt.answer('cancelled')}
        >
          Cancel
        </button>
        <button
          disabled={!request}
          onClick={() => biometrics.prompt.answer('unavailable')}
        >
          Lock out
        </button>
      </div>
      <p>{request ? `Prompt: ${request.title}` : 'No prompt is open.'}</p>
      <Select
        label="Prompts"
        value={outcome}
        options={[
          ['manual', 'Ask here'],
          ['success', 'Always approve'],
          ['cancelled', 'Always cancel'],
          ['unavailable', 'Always locked out']
        ]}
        onChange={biometrics.setOutcome}
      />
      <Select
        label="Sensor"
        value={biometryType ?? 'none'}
        options={[
          ['faceId', 'Face ID'],
          ['touchId', 'Touch ID'],
          ['fingerprint', 'Fingerprint'],
          ['none', 'Nothing enrolled']
        ]}
        onChange={(type) =>
          biometrics.setBiometryType(type === 'none' ? null : type)
        }
      />
      <div className="row">
        <button onClick={keystore.changeEnrolment}>Change enrolment</button>
        <button onClick={keystore.loseKeys}>Lose keystore keys</button>
      </div>
    </>
  )
}

export const section: PanelSection = {
  title: 'Biometrics',
  order: 20,
  Content: BiometricsControls
}
