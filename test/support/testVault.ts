import {
  parseOtpAccount,
  type RawOtpAccount
} from '@sixfold/vault-core/otp/otpAccount'
import {
  createVault,
  type CreateVaultOptions
} from '@sixfold/vault-core/unlock/createVault'
import { unlockWithBiometrics } from '@sixfold/vault-core/unlock/unlockVault'
import { createOtpItem } from '@sixfold/vault-core/vault/itemContent'
import type { NewItem, OtpContent } from '@sixfold/vault-core/vault/items'
import { openVaultDevice } from '@sixfold/vault-core/vault/vaultDevice'
import type { VaultSession } from '@sixfold/vault-core/vault/VaultSession'
import type { SimulatedDevice } from '../../dev/stand-ins/simulatedDevice'
import { createTestDevice } from './testDevice'

export const TEST_PROMPT = { title: 'Unlock', cancelLabel: 'Cancel' }

/** Narrows the result of creating or unlocking a vault. */
export function getSession(result: {
  status: string
  session?: VaultSession
}): VaultSession {
  if (!result.session)
    throw new Error(`expected the status success, received ${result.status}`)
  return result.session
}

/** An unlocked, empty vault on a new device, for tests of the core. Biometrics alone by default, which derives no key. */
export async function createTestVault(
  options: CreateVaultOptions = { biometricPrompt: TEST_PROMPT }
): Promise<{ device: SimulatedDevice; session: VaultSession }> {
  const device = await createTestDevice()
  const session = getSession(
    await createVault(await openVaultDevice(device.services), options)
  )
  return { device, session }
}

/** A second session, read from the disk. */
export async function reopenVault(
  device: SimulatedDevice
): Promise<VaultSession> {
  return getSession(
    await unlockWithBiometrics(
      await openVaultDevice(device.services),
      TEST_PROMPT
    )
  )
}

export function buildTestOtpItem(
  account: RawOtpAccount = {},
  fields: Partial<OtpContent> = {}
): NewItem<OtpContent> {
  return createOtpItem(
    parseOtpAccount({
      issuer: 'Acme',
      label: 'ann',
      secret: 'JBSWY3DPEHPK3PXP',
      ...account
    }),
    {
      createdAt: 0,
      ...fields
    }
  )
}
