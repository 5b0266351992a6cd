import type { CryptoProvider } from '@sixfold/vault-core/crypto/cryptoProvider'
import { KDF_ROUNDS } from '@sixfold/vault-core/unlock/passwordWrap'
import { hideToast } from '../../mobile-app/src/components/Toast'
import { activateLanguage } from '../../mobile-app/src/locales/activateLanguage'
import { browserCrypto } from '../preview/browserCrypto'
import type { PreviewSession } from '../preview/previewSession'
import { seedVault } from '../sample-vault/seedVault'
import { type Scenario, type ScenarioApi, SCENARIO_TIME } from './scenario'
import { createScenarioSteps } from './scenarioSteps'

const IDLE_DELAY_MS = 120
const IDLE_TIMEOUT_MS = 1500

const scenariosByFile = import.meta.glob<Scenario[]>('./*.scenarios.ts', {
  import: 'scenarios',
  eager: true
})

export const SCENARIOS = Object.entries(scenariosByFile).flatMap(
  ([filePath, scenarios]) =>
    scenarios.map((scenario) => ({
      ...scenario,
      fileName: filePath.replace('./', '')
    }))
)

/** A scenario's vault is never saved, so its master password needs no key stretching. */
const scenarioCrypto: CryptoProvider = {
  ...browserCrypto,
  derivePbkdf2: (parameters) =>
    browserCrypto.derivePbkdf2({
      ...parameters,
      rounds: parameters.rounds === KDF_ROUNDS ? 1 : parameters.rounds
    })
}

async function playScenario(session: PreviewSession, name: string) {
  const scenario = SCENARIOS.find((candidate) => candidate.name === name)
  if (!scenario) throw new Error(`No scenario is named ${name}`)

  const device = session.createDevice()
  device.services.crypto = scenarioCrypto
  device.deviceInfo.setLanguageTags(['en-US'])
  device.clock.freeze()
  device.clock.setTime(SCENARIO_TIME)
  if (scenario.vault !== 'none') await seedVault(device, scenario.vault)
  if (scenario.isLocked) device.biometrics.setOutcome('cancelled')
  await scenario.prepare?.(device)

  hideToast()
  session.launchApp(device)
  const steps = createScenarioSteps(session, device)
  const isUnlocking = scenario.vault !== 'none' && !scenario.isLocked
  await steps.findControl(/./, isUnlocking ? 'tab' : 'heading')
  await scenario.run?.(steps)
}

function waitUntilIdle(): Promise<void> {
  return new Promise((resolve) => {
    let idleTimer = setTimeout(stopWaiting, IDLE_DELAY_MS)
    const timeoutTimer = setTimeout(stopWaiting, IDLE_TIMEOUT_MS)
    const observer = new MutationObserver(() => {
      clearTimeout(idleTimer)
      idleTimer = setTimeout(stopWaiting, IDLE_DELAY_MS)
    })
    observer.observe(document.body, {
      attributeFilter: ['style', 'class'],
      childList: true,
      subtree: true
    })

    function stopWaiting() {
      clearTimeout(idleTimer)
      clearTimeout(timeoutTimer)
      observer.disconnect()
      resolve()
    }
  })
}

export function createScenarioApi(session: PreviewSession): ScenarioApi {
  return {
    listScenarios: () =>
      SCENARIOS.map(({ name, fileName, width, height, expectedError }) => ({
        name,
        fileName,
        width,
        height,
        expectedError
      })),
    playScenario: (name) => playScenario(session, name),
    setLanguage(tag) {
      session.store.getState().device?.deviceInfo.setLanguageTags([tag])
      return activateLanguage(null, [tag])
    },
    waitUntilIdle
  }
}
