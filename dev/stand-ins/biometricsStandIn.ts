import type {
  AuthenticationFailure,
  AuthenticationPrompt
} from '@sixfold/vault-core/platform/keystore'
import { createStore } from 'zustand/vanilla'
import type {
  Biometrics,
  BiometryType
} from '../../mobile-app/src/services/biometrics'
import type { AppLifecycleStandIn } from './appLifecycleStandIn'
import { createSystemDialog } from './systemDialog'

export type AuthenticationOutcome = 'success' | AuthenticationFailure

interface BiometricsState {
  biometryType: BiometryType | null
  /** The outcome of every prompt. With `manual`, a prompt stays open until `prompt.answer` is called. */
  outcome: AuthenticationOutcome | 'manual'
  promptCount: number
}

export function createBiometricsStandIn(appLifecycle: AppLifecycleStandIn) {
  const store = createStore<BiometricsState>(() => ({
    biometryType: 'faceId',
    outcome: 'success',
    promptCount: 0
  }))
  const prompt = createSystemDialog<
    AuthenticationPrompt,
    AuthenticationOutcome
  >()

  const service: Biometrics = {
    getBiometryType: async () => store.getState().biometryType,
    async confirmIdentity(request, { allowPasscode }) {
      const { biometryType, outcome, promptCount } = store.getState()
      if (biometryType === null && !allowPasscode) return 'unavailable'
      store.setState({ promptCount: promptCount + 1 })
      if (outcome !== 'manual') return outcome

      // iOS makes the app inactive while its prompt is open.
      if (appLifecycle.service.getState() === 'active')
        appLifecycle.setState('inactive')
      const answer = await prompt.open(request)
      if (appLifecycle.service.getState() === 'inactive') {
        appLifecycle.setState('active')
      }
      return answer
    }
  }

  return {
    service,
    store,
    prompt,
    setOutcome: (outcome: BiometricsState['outcome']) =>
      store.setState({ outcome }),
    /** Null removes every enrolled biometric. */
    setBiometryType: (biometryType: BiometryType | null) =>
      store.setState({ biometryType }),
    getPromptCount: () => store.getState().promptCount
  }
}

export type BiometricsStandIn = ReturnType<typeof createBiometricsStandIn>
