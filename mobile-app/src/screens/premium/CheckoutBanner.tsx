import { useLingui } from '@lingui/react/macro'
import { Banner } from '../../components/Banner'
import type { CheckoutProblem } from './useCheckout'

export function CheckoutBanner({ problem }: { problem: CheckoutProblem }) {
  const { t } = useLingui()
  switch (problem) {
    case 'pending':
      return (
        <Banner
          icon="clock-outline"
          title={t`Waiting for approval`}
          message={t`Premium starts as soon as the store confirms your payment. You can leave this screen.`}
        />
      )
    case 'failed':
      return (
        <Banner
          tone="danger"
          title={t`The purchase didn’t go through`}
          message={t`Check your connection and payment method, then try again.`}
        />
      )
    case 'notFound':
      return (
        <Banner
          tone="warning"
          title={t`No subscription found`}
          message={t`Check that this phone uses the store account that you paid with.`}
        />
      )
    case 'storeUnreachable':
      return (
        <Banner
          tone="warning"
          title={t`Nothing was restored`}
          message={t`Check your connection and sign in to the store, then try again.`}
        />
      )
  }
}
