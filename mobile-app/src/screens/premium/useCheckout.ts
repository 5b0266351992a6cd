import { useLingui } from '@lingui/react/macro'
import type { ProductId } from '@sixfold/vault-core/premium/products'
import { useState } from 'react'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import {
  buyPremium,
  restorePremium,
  verifyPurchase
} from '../../stores/purchases'
import { useSessionScope } from '../../stores/scopes'

export type CheckoutProblem =
  | 'pending'
  | 'failed'
  | 'notFound'
  | 'storeUnreachable'

export function useCheckout() {
  const { t } = useLingui()
  const scope = useSessionScope()
  const [problem, setProblem] = useState<CheckoutProblem | null>(null)

  async function restorePurchase(): Promise<void> {
    setProblem(null)
    const status = await restorePremium(scope)
    if (status === 'restored') showToast(t`Premium is restored`)
    else setProblem(status)
  }

  const [buy, isBuying] = useAsyncAction(async (productId: ProductId) => {
    setProblem(null)
    const status = await buyPremium(scope, productId)
    if (status === 'alreadyOwned') await restorePurchase()
    if (status === 'pending' || status === 'failed') setProblem(status)
    if (status !== 'purchased') return

    showToast(t`Welcome to Sixfold Premium`)
    const verdict = await verifyPurchase(scope)
    if (verdict === 'invalid' || verdict === 'ended')
      showToast(
        t`The store couldn’t confirm this purchase. If you were charged, use Restore purchase.`,
        'error'
      )
  })
  const [restore, isRestoring] = useAsyncAction(restorePurchase)

  return { buy, isBuying, restore, isRestoring, problem }
}
