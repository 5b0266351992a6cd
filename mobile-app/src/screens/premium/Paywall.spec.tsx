import { DAY_MS, type Purchase } from '@sixfold/vault-core/premium/entitlement'
import { PRODUCT_IDS } from '@sixfold/vault-core/premium/products'
import { writeSignInToken } from '@sixfold/vault-core/sync/signInToken'
import { act, screen, waitFor } from '@testing-library/react-native'
import type { SimulatedDevice } from '../../../../dev/stand-ins/simulatedDevice'
import { createBillingFake } from '../../../../test/support/billingFake'
import {
  createDeviceWithVault,
  launchApp,
  restartApp,
  TEST_TIME,
  waitUntilUnlocked
} from '../../../../test/support/renderApp'
import { reopenVault } from '../../../../test/support/testVault'
import { press } from '../../../../test/support/userActions'

const EMAIL = 'ann@example.com'
const RENEWAL_TEXT = /^Renews on/

async function createDeviceWithStore() {
  const device = await createDeviceWithVault()
  const billing = createBillingFake()
  device.services.billing = billing.service
  const purchase: Purchase = {
    store: 'appStore',
    productId: PRODUCT_IDS.yearly,
    receipt: device.server.issueReceipt({ store: 'appStore' }),
    willRenew: true
  }
  billing.script.purchaseResult = { status: 'purchased', purchase }
  return { device, billing, purchase }
}

async function openSettings(device: SimulatedDevice, launch = launchApp) {
  await launch(device)
  await waitUntilUnlocked()
  await press('Settings')
}

async function openPaywall(device: SimulatedDevice) {
  await openSettings(device)
  await press(/Premium/)
  await screen.findByText('Sixfold Premium')
}

async function buyYearlyPlan(device: SimulatedDevice) {
  await openPaywall(device)
  await press('Continue')
}

async function signIn(device: SimulatedDevice) {
  await writeSignInToken(
    await reopenVault(device),
    device.server.issueToken(EMAIL)
  )
}

describe('the paywall', () => {
  it('shows the store’s price in the renewal terms', async () => {
    const { device } = await createDeviceWithStore()

    await openPaywall(device)

    expect(
      await screen.findByText(/^Renews at \$19\.99 every year/)
    ).toBeOnTheScreen()
  })

  it('buys the selected plan', async () => {
    const { device, billing } = await createDeviceWithStore()
    await openPaywall(device)

    await press(/Monthly/, 'radio')
    await press('Continue')

    await screen.findByText(RENEWAL_TEXT)
    expect(billing.requestedProductIds).toEqual([PRODUCT_IDS.monthly])
  })

  it('loads the prices again after a failure', async () => {
    const { device, billing } = await createDeviceWithStore()
    const { offers } = billing.script
    billing.script.offers = new Error('store unreachable')
    await openPaywall(device)
    await screen.findByText('Can’t load the prices')

    billing.script.offers = offers
    await press('Try again')

    expect(await screen.findByText('$19.99 a year')).toBeOnTheScreen()
  })

  it('sends nothing to the server after a cancelled purchase', async () => {
    const { device, billing } = await createDeviceWithStore()
    billing.script.purchaseResult = { status: 'cancelled' }

    await buyYearlyPlan(device)

    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled()
    expect(device.network.getSentMessages()).toEqual([])
  })

  it('reports a failed purchase', async () => {
    const { device, billing } = await createDeviceWithStore()
    billing.script.purchaseResult = new Error('store unreachable')

    await buyYearlyPlan(device)

    expect(
      await screen.findByText('The purchase didn’t go through')
    ).toBeOnTheScreen()
  })

  it('restores an earlier purchase', async () => {
    const { device, billing, purchase } = await createDeviceWithStore()
    billing.script.purchases = [purchase]
    await openPaywall(device)

    await press('Restore purchase')

    expect(await screen.findByText(RENEWAL_TEXT)).toBeOnTheScreen()
  })

  it('says when there is nothing to restore', async () => {
    const { device } = await createDeviceWithStore()
    await openPaywall(device)

    await press('Restore purchase')

    expect(await screen.findByText('No subscription found')).toBeOnTheScreen()
  })
})

describe('a purchase', () => {
  it('is finished once the server has accepted it', async () => {
    const { device, billing, purchase } = await createDeviceWithStore()

    await buyYearlyPlan(device)

    await waitFor(() =>
      expect(billing.finishedPurchases).toMatchObject([purchase])
    )
  })

  it('stays unfinished when the server rejects the receipt', async () => {
    const { device, billing, purchase } = await createDeviceWithStore()
    billing.script.purchaseResult = {
      status: 'purchased',
      purchase: { ...purchase, receipt: 'forged' }
    }

    await buyYearlyPlan(device)

    await screen.findByText(/couldn’t confirm this purchase/)
    expect(billing.finishedPurchases).toEqual([])
  })

  it('unlocks premium while the server is unreachable', async () => {
    const { device } = await createDeviceWithStore()
    device.server.addFault({ type: 'unreachable' })

    await buyYearlyPlan(device)

    expect(await screen.findByText('Active')).toBeOnTheScreen()
  })

  it('is verified after a restart, once the server is back', async () => {
    const { device, billing } = await createDeviceWithStore()
    device.server.addFault({ type: 'captivePortal' })
    await buyYearlyPlan(device)
    await waitFor(() => expect(billing.finishedPurchases).toHaveLength(1))

    device.server.clearFaults()
    await openSettings(device, restartApp)

    expect(await screen.findByText(RENEWAL_TEXT)).toBeOnTheScreen()
  })

  it('is verified when the network returns', async () => {
    const { device, billing } = await createDeviceWithStore()
    device.network.setAirplaneMode(true)
    await buyYearlyPlan(device)
    await waitFor(() => expect(billing.finishedPurchases).toHaveLength(1))

    await act(async () => device.network.setAirplaneMode(false))

    expect(await screen.findByText(RENEWAL_TEXT)).toBeOnTheScreen()
  })

  it('unlocks premium when a pending payment is approved', async () => {
    const { device, billing, purchase } = await createDeviceWithStore()
    billing.script.purchaseResult = { status: 'pending' }
    await buyYearlyPlan(device)
    await screen.findByText('Waiting for approval')

    await act(async () => billing.announcePurchase(purchase))

    expect(await screen.findByText(RENEWAL_TEXT)).toBeOnTheScreen()
  })

  it('is found at the next launch when the app ended during the payment', async () => {
    const { device, billing, purchase } = await createDeviceWithStore()
    billing.script.purchaseResult = new Promise(() => {})
    await buyYearlyPlan(device)

    billing.script.purchases = [purchase]
    await openSettings(device, restartApp)

    expect(await screen.findByText(RENEWAL_TEXT)).toBeOnTheScreen()
  })

  it('ends at the next daily check after a refund', async () => {
    const { device, purchase } = await createDeviceWithStore()
    await buyYearlyPlan(device)
    await screen.findByText(RENEWAL_TEXT)

    device.server.setReceiptExpiry(
      purchase.receipt,
      new Date(TEST_TIME).toISOString()
    )
    device.clock.advance(DAY_MS)
    await openSettings(device, restartApp)

    expect(
      await screen.findByText('Your subscription has ended')
    ).toBeOnTheScreen()
  })

  it('is verified although the server rejects the sign-in token', async () => {
    const { device } = await createDeviceWithStore()
    await signIn(device)
    device.server.revokeTokens()

    await buyYearlyPlan(device)

    expect(await screen.findByText(RENEWAL_TEXT)).toBeOnTheScreen()
  })

  it('can be managed in the store', async () => {
    const { device, billing } = await createDeviceWithStore()
    await buyYearlyPlan(device)

    await press(/Renews on/)
    await press(/Manage subscription/)

    expect(billing.managedProductIds).toEqual([PRODUCT_IDS.yearly])
  })
})

describe('an account', () => {
  it('brings premium that was bought on another phone', async () => {
    const { device } = await createDeviceWithStore()
    await signIn(device)
    device.server.grantPremium(EMAIL)

    await openSettings(device)

    expect(await screen.findByText(/^Paid until/)).toBeOnTheScreen()
  })
})
