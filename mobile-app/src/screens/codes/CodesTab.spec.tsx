import { createLoginContent } from '@sixfold/vault-core/vault/itemContent'
import type { VaultSettings } from '@sixfold/vault-core/vault/settings'
import { screen, within } from '@testing-library/react-native'
import { buildOtpItem } from '../../../../dev/sample-vault/sampleItems'
import {
  launchUnlockedApp,
  suspendApp
} from '../../../../test/support/renderApp'
import { fill, press } from '../../../../test/support/userActions'

/** RFC 4226 appendix D gives its codes for the steps 0 to 2: 755224, 287082 and 359152. */
const RFC_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ'

async function launchWithRfcEntry(
  time: number,
  settings: Partial<VaultSettings> = {}
) {
  const device = await launchUnlockedApp({
    items: [buildOtpItem({ secret: RFC_SECRET })],
    settings
  })
  device.clock.setTime(time)
  await suspendApp(device, 0)
  return device
}

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function listCodeRowTitles(): string[] {
  return screen.root
    .findAll(
      (node) =>
        typeof node.type === 'string' &&
        'index' in node.props &&
        'onLayout' in node.props
    )
    .sort((first, second) => first.props.index - second.props.index)
    .flatMap((cell) => within(cell).queryAllByLabelText(/^Details of /))
    .map((button) => button.props.accessibilityLabel.replace('Details of ', ''))
}

describe('the countdown', () => {
  it('shows the next code in the last five seconds', async () => {
    await launchWithRfcEntry(25_000)

    expect(screen.getByText('755 224')).toBeOnTheScreen()
    expect(screen.getByText('287 082')).toBeOnTheScreen()
  })

  it('shows no next code before the last five seconds', async () => {
    await launchWithRfcEntry(24_000)

    expect(screen.queryByText('287 082')).toBeNull()
  })

  it('shows the current code at once after the background', async () => {
    const device = await launchWithRfcEntry(10_000)

    await suspendApp(device, 55_000)

    expect(screen.getByText('359 152')).toBeOnTheScreen()
  })

  it('follows a change of the clock', async () => {
    const device = await launchWithRfcEntry(60_900)

    device.clock.setTime(30_000)

    expect(await screen.findByText('287 082')).toBeOnTheScreen()
  })

  it('computes no HMAC within a period', async () => {
    const device = await launchWithRfcEntry(1900)
    const computeHmac = jest.spyOn(device.services.crypto, 'computeHmac')

    device.clock.advance(25_000)
    await screen.findByText('4', { includeHiddenElements: true })

    expect(computeHmac).not.toHaveBeenCalled()
    computeHmac.mockRestore()
  })
})

describe('copying', () => {
  it('copies the code without its space', async () => {
    const device = await launchWithRfcEntry(0)

    await press(/^Demo, ann/)

    expect(device.clipboard.getText()).toBe('755224')
    expect(screen.getByText('Copied')).toBeOnTheScreen()
  })

  it('shows a hidden code only after a tap', async () => {
    await launchWithRfcEntry(0, { hideCodes: true })
    expect(screen.queryByText('755 224')).toBeNull()

    await press('Demo, ann, Hidden')

    expect(screen.getByText('755 224')).toBeOnTheScreen()
  })

  it('hides a revealed code again in the background', async () => {
    const device = await launchWithRfcEntry(0, { hideCodes: true })
    await press('Demo, ann, Hidden')

    await suspendApp(device, 1000)

    expect(screen.queryByText('755 224')).toBeNull()
  })

  it('neither shows nor copies a code when the biometric check is cancelled', async () => {
    const device = await launchWithRfcEntry(0, { revealNeedsBiometric: true })
    device.biometrics.setOutcome('cancelled')

    await press('Demo, ann, Hidden')

    expect(screen.queryByText('755 224')).toBeNull()
    expect(device.clipboard.getText()).toBe('')
  })
})

it('keeps the HOTP code when its counter cannot be saved', async () => {
  const device = await launchUnlockedApp({
    items: [buildOtpItem({ otpType: 'hotp', secret: RFC_SECRET })]
  })
  device.database.fillDisk()

  await press('Next code for Demo')

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen()
  expect(screen.getByText('755 224')).toBeOnTheScreen()
})

describe('finding an entry', () => {
  const items = [
    buildOtpItem({ issuer: 'Alpha', createdAt: 1, tags: ['Work'] }),
    buildOtpItem({ issuer: 'Société', createdAt: 2 }),
    buildOtpItem({ issuer: 'Zulu', createdAt: 3, tags: ['work'] }),
    { content: createLoginContent({ createdAt: 4, title: 'Societe login' }) }
  ]

  it('searches every item type, ignoring case and accents', async () => {
    await launchUnlockedApp({ items })

    await fill('Search your vault', 'SOCIETE')

    expect(listCodeRowTitles()).toEqual(['Société'])
    expect(screen.getByText('Societe login')).toBeOnTheScreen()
  })

  it('filters by a tag in any letter case', async () => {
    await launchUnlockedApp({ items })

    await press('Work', 'checkbox')

    expect(listCodeRowTitles()).toEqual(['Alpha', 'Zulu'])
  })

  it('sorts by newest', async () => {
    await launchUnlockedApp({ items })

    await press('Sort')
    await press('Newest', 'radio')

    expect(listCodeRowTitles()).toEqual(['Zulu', 'Société', 'Alpha'])
  })

  it('sorts by most used', async () => {
    await launchUnlockedApp({ items })
    await press(/^Société,/)

    await press('Sort')
    await press('Most used', 'radio')

    expect(listCodeRowTitles()).toEqual(['Société', 'Alpha', 'Zulu'])
  })

  it('does not move a row when it is copied', async () => {
    await launchUnlockedApp({ items, settings: { codeSortOrder: 'mostUsed' } })

    await press(/^Zulu,/)

    expect(listCodeRowTitles()).toEqual(['Alpha', 'Société', 'Zulu'])
  })

  it('puts a pinned entry first', async () => {
    await launchUnlockedApp({ items })

    await press('Details of Zulu')
    await press('Pin to the top', 'switch')
    await press('Back')

    expect(listCodeRowTitles()).toEqual(['Zulu', 'Alpha', 'Société'])
  })
})
