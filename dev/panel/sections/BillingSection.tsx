import { useStore } from 'zustand'
import { Select } from '../controls'
import type { PanelSection, SectionProps } from '../panelSection'

function BillingControls({ device: { billing } }: SectionProps) {
  const { outcome, isStoreReachable, pendingProductId, subscription } =
    useStore(billing.store)
  const productId = subscription?.purchase.productId

  return (
    <>
      <Select
        label="Next purchase"
        value={outcome}
        options={[
          ['purchased', 'Succeeds'],
          ['pending', 'Awaits approval'],
          ['cancelled', 'Is cancelled'],
          ['failed', 'Fails']
        ]}
        onChange={billing.setOutcome}
      />
      <Select
        label="Store"
        value={isStoreReachable ? 'reachable' : 'unreachable'}
        options={[
          ['reachable', 'Reachable'],
          ['unreachable', 'Unreachable']
        ]}
        onChange={(value) => billing.setStoreReachable(value === 'reachable')}
      />
      {pendingProductId && (
        <button onClick={() => void billing.sendTransaction(pendingProductId)}>
          Approve purchase
        </button>
      )}
      {productId && (
        <div className="row">
          <button onClick={() => void billing.sendTransaction(productId)}>
            Renew subscription
          </button>
          <button onClick={() => void billing.sendTransaction(productId, -1)}>
            End subscription
          </button>
        </div>
      )}
    </>
  )
}

export const section: PanelSection = {
  title: 'App store',
  order: 75,
  Content: BillingControls
}
