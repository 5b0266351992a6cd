import { act, screen } from '@testing-library/react-native'
import {
  buildOtpItem,
  SAMPLE_OTP_URI
} from '../../../../dev/sample-vault/sampleItems'
import {
  buildLoginItem,
  STRONG_PASSWORD
} from '../../../../dev/sample-vault/sampleLogins'
import { seedLapsedPremium } from '../../../../dev/sample-vault/seedPremium'
import { CHECKED_VAULT } from '../../../../dev/scenarios/loginVaults'
import {
  launchPremiumApp,
  openLogin
} from '../../../../test/support/loginScreens'
import {
  createDeviceWithVault,
  launchApp,
  suspendApp,
  waitUntilUnlocked
} from '../../../../test/support/renderApp'
import { fill, press } from '../../../../test/support/userActions'

async function openNewLoginForm() {
  await press(/Logins/, 'tab')
  await press('Add a login')
}

async function launchLapsedApp() {
  const device = await createDeviceWithVault({ items: [buildLoginItem()] })
  await seedLapsedPremium(device)
  await launchApp(device)
  await waitUntilUnlocked()
  return device
}

it('saves a new login and copies its password as typed', async () => {
  const device = await launchPremiumApp()
  await openNewLoginForm()
  await fill('Name', 'Forum')
  await fill('Password', ' two words 🔑 ')
  await press('Save')

  await press('Copy Password')

  expect(device.clipboard.getText()).toBe(' two words 🔑 ')
})

it('opens a website that has no scheme over https', async () => {
  const device = await launchPremiumApp({
    items: [buildLoginItem({ urls: ['example.com/login'] })]
  })
  await openLogin()

  await press('Open example.com/login')

  expect(device.links.getOpenedUrls()).toEqual(['https://example.com/login'])
})

it('keeps a replaced password under Earlier passwords', async () => {
  await launchPremiumApp({ items: [buildLoginItem()] })
  await openLogin()
  await press('Edit')
  await fill('Password', 'replacement')
  await press('Save')

  await press(/^Earlier passwords/)
  await press(/^Show Used until/)

  expect(screen.getByText(STRONG_PASSWORD)).toBeOnTheScreen()
})

it('links the suggested code', async () => {
  await launchPremiumApp({ items: [buildOtpItem({ issuer: 'GitHub' })] })
  await openNewLoginForm()
  await fill('Website', 'github.com')

  await press(/Link GitHub · ann/)
  await press('Save')

  expect(
    await screen.findByRole('button', { name: 'Copy code' })
  ).toBeOnTheScreen()
})

it('links a code that is scanned from the form', async () => {
  const device = await launchPremiumApp()
  await openNewLoginForm()
  await fill('Name', 'Forum')

  await press(/Scan a new code/)
  await act(async () => device.qrScanner.showCode(SAMPLE_OTP_URI))
  await press('Done')
  await press('Save')

  expect(
    await screen.findByRole('heading', { name: 'Forum' })
  ).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Copy code' })).toBeOnTheScreen()
})

it('asks before leaving a changed form', async () => {
  await launchPremiumApp()
  await openNewLoginForm()
  await fill('Name', 'Forum')

  await press('Back')

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})

it('restores a half-written login after an auto-lock', async () => {
  const device = await launchPremiumApp()
  await openNewLoginForm()
  await fill('Password', 'half-written')
  const promptCount = device.biometrics.getPromptCount()

  await suspendApp(device, 120_000)

  expect(await screen.findByDisplayValue('half-written')).toBeOnTheScreen()
  expect(device.biometrics.getPromptCount()).toBe(promptCount + 1)
})

it('puts the generated password into the form', async () => {
  const device = await launchPremiumApp()
  await openNewLoginForm()
  await press('Generate a password')
  await press('Copy')

  await press('Use')

  expect(screen.getByLabelText('Password')).toHaveDisplayValue(
    device.clipboard.getText()
  )
})

it('keeps a generated password across an auto-lock', async () => {
  const device = await launchPremiumApp()
  await openNewLoginForm()
  await fill('Name', 'Forum')
  await press('Generate a password')
  await press('Copy')
  const copiedPassword = device.clipboard.getText()

  await suspendApp(device, 60_000)
  await press('Use')

  expect(await screen.findByLabelText('Password')).toHaveDisplayValue(
    copiedPassword
  )
})

it('remembers the generator’s options', async () => {
  const device = await launchPremiumApp()
  await openNewLoginForm()
  await press('Generate a password')
  await press('Increase Length')
  await press('Back')

  await press('Generate a password')
  await press('Copy')

  expect(device.clipboard.getText()).toHaveLength(21)
})

it('filters the list to the reused passwords', async () => {
  await launchPremiumApp(CHECKED_VAULT)
  await press(/Logins/, 'tab')

  await press('Reused 2', 'checkbox')

  expect(screen.getByText('Netflix')).toBeOnTheScreen()
  expect(screen.queryByText('Figma')).toBeNull()
})

it('keeps a login readable after premium has lapsed', async () => {
  const device = await launchLapsedApp()
  await openLogin()

  await press('Copy Password')

  expect(device.clipboard.getText()).toBe(STRONG_PASSWORD)
})

it('shows the paywall for a new login after premium has lapsed', async () => {
  await launchLapsedApp()
  await press(/Logins/, 'tab')

  await press('Add login')

  expect(await screen.findByText('Sixfold Premium')).toBeOnTheScreen()
})
