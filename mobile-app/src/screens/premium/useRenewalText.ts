import { useLingui } from '@lingui/react/macro'
import { isGrantActive } from '@sixfold/vault-core/premium/entitlement'
import { useEntitlement } from '../../stores/premiumStore'
import { useServices } from '../../stores/scopes'

/** One line on when premium renews or ends. Null without premium. */
export function useRenewalText(): string | null {
  const { t, i18n } = useLingui()
  const now = useServices().clock.getTime()
  const { purchase, purchaseGrant, accountGrant } = useEntitlement()
  const grant = [purchaseGrant, accountGrant].find((candidate) =>
    isGrantActive(candidate, now)
  )
  if (!grant) return null

  const ownPurchase = grant === purchaseGrant ? purchase : null
  if (ownPurchase && !ownPurchase.isVerified) return t`Confirming your purchase`
  if (grant.expiresAt < now) return t`Confirming your renewal`

  const date = i18n.date(new Date(grant.expiresAt), { dateStyle: 'medium' })
  if (!ownPurchase) return t`Paid until ${date}`
  return ownPurchase.willRenew ? t`Renews on ${date}` : t`Ends on ${date}`
}
