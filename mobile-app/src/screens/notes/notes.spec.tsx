import { screen } from '@testing-library/react-native'
import { buildOtpItem } from '../../../../dev/sample-vault/sampleItems'
import {
  buildBackupCodesItem,
  buildNoteItem
} from '../../../../dev/sample-vault/sampleNotes'
import type { VaultSeed } from '../../../../dev/sample-vault/seedVault'
import {
  launchUnlockedApp,
  suspendApp
} from '../../../../test/support/renderApp'
import { fill, press } from '../../../../test/support/userActions'

const FIRST_CODE_NAME = '4 f 2 a - 9 1 c 7'
const WIFI_NOTE = buildNoteItem({ title: 'Wi-Fi', body: 'otter-42' })

async function openNotes(seed?: VaultSeed) {
  const device = await launchUnlockedApp(seed)
  await press('Notes', 'tab')
  return device
}

async function openCodeList(usedCount = 0) {
  const device = await openNotes({
    items: [buildBackupCodesItem({ title: 'Acme', usedCount })]
  })
  await press(/Acme/)
  return device
}

async function openGuardedNote() {
  const device = await openNotes({
    items: [WIFI_NOTE],
    settings: { revealNeedsBiometric: true }
  })
  await press(/Wi-Fi/)
  return device
}

describe('backup codes', () => {
  it('turns a pasted block into a checklist', async () => {
    const device = await openNotes()
    device.clipboard.setText(
      'Your codes\n1. 4821 9034  2. 3319 6402\n3. 6147 2285'
    )
    await press('Add backup codes')

    await fill('Title', 'Acme')
    await press('Paste codes')
    await press('Save')

    expect(await screen.findByText('3 of 3 codes left')).toBeOnTheScreen()
    expect(screen.getAllByRole('checkbox')).toHaveLength(3)
  })

  it('marks a code as used on a tap', async () => {
    await openCodeList()

    await press(FIRST_CODE_NAME, 'checkbox')

    expect(await screen.findByText('7 of 8 codes left')).toBeOnTheScreen()
  })

  it('unmarks a used code on a tap', async () => {
    await openCodeList(1)

    await press(FIRST_CODE_NAME, 'checkbox')

    expect(await screen.findByText('8 of 8 codes left')).toBeOnTheScreen()
  })

  it('warns when two codes are left', async () => {
    await openCodeList(6)

    expect(await screen.findByText('Only 2 codes left')).toBeOnTheScreen()
  })

  it('copies a code', async () => {
    const device = await openCodeList()

    await press('Copy code 2')

    expect(device.clipboard.getText()).toBe('b803-5de1')
  })
})

describe('the editor', () => {
  it('saves an edit', async () => {
    await openNotes({ items: [WIFI_NOTE] })
    await press(/Wi-Fi/)
    await press('Edit')

    await fill('Text', 'heron-7')
    await press('Save')

    expect(await screen.findByText('heron-7')).toBeOnTheScreen()
  })

  it('names the limit for a note that is too long', async () => {
    await openNotes()
    await press('Write a note')

    await fill('Text', 'a'.repeat(100_001))
    await press('Save')

    expect(
      await screen.findByText(/up to 100,000 characters/)
    ).toBeOnTheScreen()
  })

  it('asks before discarding text, also after a change of type', async () => {
    await openNotes()
    await press('Write a note')
    await fill('Text', '4f2a-91c7')
    await press('Backup codes', 'radio')

    await press('Back')

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })

  it('keeps a half-written note across the auto-lock', async () => {
    const device = await openNotes()
    await press('Write a note')
    await fill('Text', 'Half a thought')
    const promptCount = device.biometrics.getPromptCount()

    await suspendApp(device, 120_000)

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen()
    expect(device.biometrics.getPromptCount()).toBe(promptCount + 1)
  })

  it('links a note to a 2FA entry', async () => {
    await openNotes({ items: [buildOtpItem({ issuer: 'GitHub' })] })
    await press('Write a note')
    await fill('Title', 'GitHub recovery')

    await press('Link a 2FA account')
    await press(/GitHub/, 'radio')
    await press('Save')

    expect(await screen.findByText('GitHub · ann')).toBeOnTheScreen()
  })
})

describe('the reveal guard', () => {
  it('shows the text after the identity check', async () => {
    await openGuardedNote()

    await press('Show note')

    expect(await screen.findByText('otter-42')).toBeOnTheScreen()
  })

  it('keeps the text hidden when the check is cancelled', async () => {
    const device = await openGuardedNote()
    device.biometrics.setOutcome('cancelled')

    await press('Show note')

    expect(screen.queryByText('otter-42')).toBeNull()
  })

  it('keeps the editor closed when the check is cancelled', async () => {
    const device = await openGuardedNote()
    device.biometrics.setOutcome('cancelled')

    await press('Edit')

    expect(screen.queryByDisplayValue('otter-42')).toBeNull()
  })
})
