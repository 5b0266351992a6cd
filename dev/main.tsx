import { createRoot } from 'react-dom/client'
import { registerFonts } from './preview/fonts'
import { simulateFontScale } from './preview/fontScale'
import { Phone } from './preview/Phone'
import { previewOptions } from './preview/previewOptions'
import { createPreviewSession } from './preview/previewSession'

if (previewOptions.fontScale !== 1) simulateFontScale(previewOptions.fontScale)
await registerFonts(document)
const session = await createPreviewSession()

createRoot(document.querySelector('#root')!).render(<Phone session={session} />)

// phone.html also works alone, without the frame and the panel.
const panelElement = window.parent.document.querySelector('#panel')
if (panelElement) {
  const { Panel } = await import('./panel/Panel')
  createRoot(panelElement).render(<Panel session={session} />)
}

if (previewOptions.scenario === null) {
  await session.openSavedDevice()
} else {
  const { createScenarioApi } = await import('./scenarios/scenarioRunner')
  const api = createScenarioApi(session)
  window.scenarioApi = api
  // With an empty name, a script chooses the scenarios.
  if (previewOptions.scenario) await api.playScenario(previewOptions.scenario)
  if (previewOptions.language) await api.setLanguage(previewOptions.language)
}
