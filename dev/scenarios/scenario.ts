import type { VaultSeed } from '../sample-vault/seedVault'
import type { SimulatedDevice } from '../stand-ins/simulatedDevice'
import type { ScenarioSteps } from './scenarioSteps'

/** 8 seconds into a 30-second period. */
export const SCENARIO_TIME = Date.UTC(2027, 0, 12, 9, 41, 8)

/** Each `*.scenarios.ts` file exports an array of these, named `scenarios`. */
export interface Scenario {
  /** Kebab case, starting with the area. It names the screenshot. */
  name: string
  /** Defaults to the sample vault. `none` is a first launch. */
  vault?: VaultSeed | 'none'
  /** Cancels every biometric prompt, so that the app stays on the unlock screen. */
  isLocked?: boolean
  /** The screenshot's width, if not 390. */
  width?: number
  /** The screenshot's height, if not 844. */
  height?: number
  /** Part of a console error that does not fail the scenario. */
  expectedError?: string
  /** Runs after the vault is created and before the app launches. */
  prepare?: (device: SimulatedDevice) => void | Promise<void>
  /** Runs after the launch, and after the unlock if there is one. */
  run?: (steps: ScenarioSteps) => Promise<unknown>
}

export interface ScenarioSummary extends Pick<
  Scenario,
  'name' | 'width' | 'height' | 'expectedError'
> {
  fileName: string
}

/** What the page offers to the screenshot script and the accessibility test. */
export interface ScenarioApi {
  listScenarios(): ScenarioSummary[]
  /** Replaces the running app with a new one on a new device. Rejects when a step fails. */
  playScenario(name: string): Promise<void>
  /** Switches the running app, since the steps find controls by their English names. */
  setLanguage(tag: string): Promise<void>
  /** Resolves when the DOM has stopped changing. */
  waitUntilIdle(): Promise<void>
}

declare global {
  interface Window {
    scenarioApi?: ScenarioApi
  }
}
