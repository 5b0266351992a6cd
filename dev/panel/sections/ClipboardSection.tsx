import { useState } from 'react'
import type { PanelSection, SectionProps } from '../panelSection'
import { usePolledValue } from '../usePolledValue'

function ClipboardControls({ device: { clipboard } }: SectionProps) {
  const [draftText, setDraftText] = useState('')
  const text = usePolledValue(clipboard.getText)
  const remainingSeconds = usePolledValue(() =>
    Math.ceil(clipboard.getRemainingMs() / 1000)
  )

  return (
    <>
      <output aria-label="Clipboard content">{text}</output>
      {text === '' && <p>The clipboard is empty.</p>}
      {text !== '' && Number.isFinite(remainingSeconds) && (
        <p>Clears in {remainingSeconds} s.</p>
      )}
      <div className="row">
        <input
          type="text"
          aria-label="Text to copy"
          placeholder="Text from another app"
          value={draftText}
          onChange={(event) => setDraftText(event.target.value)}
        />
        <button onClick={() => clipboard.setText(draftText)}>Copy</button>
      </div>
    </>
  )
}

export const section: PanelSection = {
  title: 'Clipboard',
  order: 40,
  Content: ClipboardControls
}
