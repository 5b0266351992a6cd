import { createRoot } from 'react-dom/client'
import { registerFonts } from './preview/fonts'
import { Phone } from './preview/Phone'
import { previewOptions } from './preview/previewOptions'
import { createPreviewSession } from './preview/previewSession'
import { playScenario, publishScenarioList } from './scenarios/scenarioRunner'

await registerFonts(document)
const session = await createPreviewSession()

createRoot(document.querySelector('#root')!).render(<Phone session={session} />)

// phone.html also works alone, without the frame and the panel.
const panelElement = window.parent.document.querySelector('#panel')
if (panelElement) {
  const { Panel } = await import('./panel/Panel')
  createRoot(panelElement).render(<Panel session={session} />)
}

publishScenarioList()
if (previewOptions.scenario)
  await playScenario(session, previewOptions.scenario)
else await session.openSavedDevice()
