import { screen } from '@testing-library/react-native'
import { SAMPLE_PASSWORD } from '../../dev/sample-vault/seedVault'
import { fill, press } from '../support/userActions'

/** Opens the Security settings, then presses each of `buttonNames`. */
export async function pressInSecuritySettings(
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  for (const name of ['Settings', 'Security', ...buttonNames]) await press(name)
}

export async function confirmPassword(
  password = SAMPLE_PASSWORD
): Promise<void> {
  await fill('Master password', password)
  await press('Confirm')
}

export async function submitUnlockPassword(password: string): Promise<void> {
  await fill('Master password', password)
  await press('Unlock')
}

export async function unlockApp(password: string): Promise<void> {
  await submitUnlockPassword(password)
  await screen.findAllByRole('tab')
}

export async function setDecoyPassword(password: string): Promise<void> {
  await pressInSecuritySettings(
    /^Decoy vault/,
    'Set a decoy password',
    'Continue'
  )
  await fill('Decoy password', password)
  await fill('Type it again', password)
  await press('Create decoy vault')
  await confirmPassword()
  await screen.findByText('Your decoy vault is ready')
}
