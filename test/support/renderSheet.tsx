import type { SheetReply } from '@sixfold/vault-core/autofill/sheetReply'
import { render, waitFor } from '@testing-library/react-native'
import { seedPremium } from '../../dev/sample-vault/seedPremium'
import type { VaultSeed } from '../../dev/sample-vault/seedVault'
import { createSheetStandIns } from '../../dev/stand-ins/sheetStandIns'
import type { SimulatedDevice } from '../../dev/stand-ins/simulatedDevice'
import { CredentialSheet } from '../../mobile-app/src/CredentialSheet'
import { createDeviceWithVault } from './renderApp'

export async function createPremiumDevice(
  seed: VaultSeed = {}
): Promise<SimulatedDevice> {
  const device = await createDeviceWithVault(seed)
  await seedPremium(device)
  return device
}

/** Renders the real AutoFill sheet for `request`, as native code would. */
export function openSheet(device: SimulatedDevice, request: unknown): void {
  device.credentialProvider.sendRequest(request)
  render(
    <CredentialSheet
      services={createSheetStandIns(device)}
      {...device.credentialProvider.store.getState().request!}
    />
  )
}

export function waitForReply(device: SimulatedDevice): Promise<SheetReply> {
  return waitFor(() => {
    const reply = device.credentialProvider.getReply()
    if (!reply) throw new Error('the sheet has not replied')
    return reply
  })
}
