import { createNoteContent } from '@sixfold/vault-core/vault/itemContent'
import type { NewItem } from '@sixfold/vault-core/vault/items'
import { screen } from '@testing-library/react-native'
import { buildLoginItem } from '../../dev/sample-vault/sampleLogins'
import { rateLogins } from '../../dev/scenarios/loginVaults'
import { launchPremiumApp, openLogin } from '../support/loginScreens'
import { buildTestOtpItem } from '../support/testVault'
import { press } from '../support/userActions'

/** Each secret contains "Secret", the setup key aside. */
const ITEMS: NewItem[] = [
  {
    ...buildTestOtpItem({}, { notes: 'codeNotesSecret' }),
    id: 'code'
  },
  buildLoginItem({
    password: 'currentSecret',
    passwordHistory: [{ password: 'earlierSecret', replacedAt: 0 }],
    notes: 'loginNotesSecret',
    urls: ['androidapp://com.example'],
    otpEntryId: 'code'
  }),
  {
    content: createNoteContent({
      title: 'Diary',
      body: 'noteSecret',
      createdAt: 0
    })
  },
  {
    content: createNoteContent({
      title: 'Recovery',
      kind: 'backupCodes',
      codes: [{ id: 'first', value: 'backupSecret' }],
      createdAt: 0
    })
  }
]
/** A secret, the setup key, or a code that is spelled out for a screen reader. */
const DISCLOSURE_PATTERN = /Secret|JBSW|(\d ){5}\d|QR code for/

type Step = string | RegExp

const openCodes = async () => {}
const openLogins = () => press(/Logins/, 'tab')
const openNotes = () => press(/Notes/, 'tab')
const VERSION_STEPS = [/^History/, /Current/]

/** The steps before the last are approved. The last is the reveal or the copy. */
const CASES: [name: string, open: () => Promise<void>, steps: Step[]][] = [
  ['copying a code in the list', openCodes, [/^Acme, ann/]],
  ['copying a code on its screen', openCodes, ['Details of Acme', 'Copy code']],
  ['revealing a setup key', openCodes, ['Details of Acme', 'Show Setup key']],
  ['copying a setup key', openCodes, ['Details of Acme', 'Copy Setup key']],
  ['revealing a code’s notes', openCodes, ['Details of Acme', 'Show Notes']],
  ['editing a code that has notes', openCodes, ['Details of Acme', 'Edit']],
  [
    'revealing a code version’s notes',
    openCodes,
    ['Details of Acme', ...VERSION_STEPS, 'Show Notes']
  ],
  ['exporting a QR code', openCodes, ['Details of Acme', /^Export as QR code/]],
  [
    'revealing a setup key in its form',
    openCodes,
    ['Details of Acme', 'Edit', 'Show Setup key']
  ],
  [
    'revealing a version’s setup key',
    openCodes,
    ['Details of Acme', ...VERSION_STEPS, 'Show Setup key']
  ],
  [
    'copying a version’s setup key',
    openCodes,
    ['Details of Acme', ...VERSION_STEPS, 'Copy Setup key']
  ],
  ['copying a username', openLogin, ['Copy username']],
  ['revealing a password', openLogin, ['Show Password']],
  ['copying a password', openLogin, ['Copy Password']],
  ['copying a linked code', openLogin, ['Copy code']],
  ['copying an app’s address', openLogin, [/^Copy androidapp/]],
  ['revealing a login’s notes', openLogin, ['Show Notes']],
  ['copying a login’s notes', openLogin, ['Copy Notes']],
  ['editing a login that has notes', openLogin, ['Edit']],
  ['revealing a password in its form', openLogin, ['Edit', 'Show Password']],
  [
    'revealing an earlier password',
    openLogin,
    [/^Earlier passwords/, /^Show Used until/]
  ],
  [
    'copying an earlier password',
    openLogin,
    [/^Earlier passwords/, /^Copy Used until/]
  ],
  [
    'revealing a version’s password',
    openLogin,
    [...VERSION_STEPS, 'Show Password']
  ],
  ['copying a generated password', openLogins, ['Password generator', 'Copy']],
  ['revealing a note', openNotes, [/^Diary/, 'Show note']],
  ['copying a note', openNotes, [/^Diary/, 'Show note', 'Copy note']],
  ['editing a note', openNotes, [/^Diary/, 'Edit']],
  [
    'revealing a version’s text',
    openNotes,
    [/^Diary/, ...VERSION_STEPS, 'Show Text']
  ],
  ['revealing backup codes', openNotes, [/^Recovery/, 'Show codes']],
  [
    'copying a backup code',
    openNotes,
    [/^Recovery/, 'Show codes', 'Copy code 1']
  ]
]

/** What the screen shows or speaks, covered screens included. */
function listDisclosures(): unknown[] {
  const options = { includeHiddenElements: true }
  return [
    ...screen
      .queryAllByText(DISCLOSURE_PATTERN, options)
      .map((text) => text.props.children),
    ...screen
      .queryAllByLabelText(DISCLOSURE_PATTERN, options)
      .map((element) => element.props['aria-label']),
    ...screen
      .queryAllByDisplayValue(DISCLOSURE_PATTERN, options)
      .filter((field) => !field.props.secureTextEntry)
      .map((field) => field.props.value)
  ]
}

function launchGuardedApp() {
  return launchPremiumApp({
    items: ITEMS,
    edit: rateLogins,
    settings: { revealNeedsBiometric: true }
  })
}

it.each([
  ['the code list', openCodes],
  ['a code’s screen', () => press('Details of Acme')],
  ['a login’s screen', openLogin],
  ['the note list', openNotes]
])('%s shows no secret before a prompt', async (_, open) => {
  await launchGuardedApp()

  await open()

  expect(listDisclosures()).toEqual([])
})

describe.each(CASES)('%s', (_, open, steps) => {
  async function runSteps(outcome: 'success' | 'cancelled') {
    const device = await launchGuardedApp()
    await open()
    for (const step of steps.slice(0, -1)) await press(step)
    const getExposure = () => ({
      disclosures: listDisclosures(),
      clipboardText: device.clipboard.getText()
    })
    const before = getExposure()
    const previousPromptCount = device.biometrics.getPromptCount()

    device.biometrics.setOutcome(outcome)
    await press(steps.at(-1)!)

    const promptCount = device.biometrics.getPromptCount() - previousPromptCount
    return { before, after: getExposure(), promptCount }
  }

  it('gives nothing away when the prompt is cancelled', async () => {
    const { before, after, promptCount } = await runSteps('cancelled')

    expect(promptCount).toBe(1)
    expect(after).toEqual(before)
  })

  it('takes effect when the prompt succeeds', async () => {
    const { before, after } = await runSteps('success')

    expect(after).not.toEqual(before)
  })
})
