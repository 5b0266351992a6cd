import {
  type ByRoleMatcher,
  isInaccessible,
  screen,
  waitFor
} from '@testing-library/dom'
import { userEvent } from '@testing-library/user-event'
import type { PreviewSession } from '../preview/previewSession'
import { renderQrImage } from '../preview/qrImages'
import type { SimulatedDevice } from '../stand-ins/simulatedDevice'

type Name = string | RegExp

const FIND_TIMEOUT_MS = 15_000
/** Lets `onLayout` handlers run, which may replace an element of the previous step's screen. */
const LAYOUT_DELAY_MS = 30
const LONG_PRESS_MS = 700
const PRESSABLE_ROLES = [
  'button',
  'tab',
  'link',
  'switch',
  'radio',
  'checkbox',
  'menuitem'
]

const wait = (durationMs: number) =>
  new Promise<void>((resolve) => setTimeout(resolve, durationMs))

/** Waits for a visible match. The last one is on top, as in a sheet over a screen. */
async function findTopmost(
  description: string,
  queryAll: () => HTMLElement[]
): Promise<HTMLElement> {
  await wait(LAYOUT_DELAY_MS)
  return waitFor(
    () => {
      const element = queryAll().findLast((match) => !isInaccessible(match))
      if (!element) throw new Error(`Found no ${description}`)
      return element
    },
    { timeout: FIND_TIMEOUT_MS, onTimeout: (error) => error }
  )
}

function findControl(name: Name, role?: ByRoleMatcher) {
  return findTopmost(`${role ?? 'control'} named ${String(name)}`, () =>
    // The preferred role comes last.
    (role ? [role] : PRESSABLE_ROLES.toReversed()).flatMap((candidate) =>
      screen.queryAllByRole(candidate, { name, hidden: true })
    )
  )
}

const findText = (text: Name) =>
  findTopmost(`text ${String(text)}`, () => screen.queryAllByText(text))

export function createScenarioSteps(
  session: PreviewSession,
  device: SimulatedDevice
) {
  const user = userEvent.setup({ pointerEventsCheck: 0 })

  return {
    device,
    screen,
    user,
    wait,
    findControl,
    findText,
    async press(name: Name, role?: ByRoleMatcher) {
      const control = await findControl(name, role)
      control.scrollIntoView({ block: 'nearest' })
      await user.click(control)
    },
    async longPress(name: Name, role?: ByRoleMatcher) {
      const target = await findControl(name, role)
      await user.pointer({ keys: '[MouseLeft>]', target })
      await wait(LONG_PRESS_MS)
      await user.pointer({ keys: '[/MouseLeft]', target })
    },
    /** Replaces the text of the field whose accessibility label is `label`. */
    async fill(label: Name, text: string) {
      const field = await findTopmost(`field labelled ${String(label)}`, () =>
        screen.queryAllByLabelText(label, { selector: 'input, textarea' })
      )
      await user.clear(field)
      await user.paste(text)
    },
    async scrollToText(text: Name) {
      const element = await findText(text)
      element.scrollIntoView({ block: 'center' })
    },
    /** Holds a QR code of `text` in front of the camera. */
    async showQrCode(text: string) {
      device.qrScanner.showCode(text, await renderQrImage(text))
    },
    restartApp: (initialUrl?: string) => session.launchApp(device, initialUrl)
  }
}

export type ScenarioSteps = ReturnType<typeof createScenarioSteps>
