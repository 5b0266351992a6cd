import { useLingui } from '@lingui/react/macro'
import { isGrantActive } from '@sixfold/vault-core/premium/entitlement'
import { PRODUCT_IDS } from '@sixfold/vault-core/premium/products'
import { Banner } from '../../components/Banner'
import { DetailHeader } from '../../components/DetailHeader'
import { ListRow } from '../../components/ListRow'
import { Logo } from '../../components/Logo'
import { reportError } from '../../components/reportError'
import { Screen } from '../../components/Screen'
import { GroupLabel, Section } from '../../components/Section'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useEntitlement } from '../../stores/premiumStore'
import { useServices } from '../../stores/scopes'
import { Paywall } from './Paywall'
import { PremiumFeatures } from './PremiumFeatures'
import { useRenewalText } from './useRenewalText'

export function SubscriptionScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { billing, clock } = useServices()
  const { purchase, purchaseGrant } = useEntitlement()
  const renewalText = useRenewalText()
  if (renewalText === null) return <Paywall onClose={navigation.goBack} />

  const ownPurchase = isGrantActive(purchaseGrant, clock.getTime())
    ? purchase
    : null
  return (
    <Screen onBack={navigation.goBack}>
      <DetailHeader
        icon={<Logo size={56} />}
        title={t`Sixfold Premium`}
        subtitle={renewalText}
      />
      {ownPurchase?.isVerified === false && (
        <Banner
          icon="cloud-clock-outline"
          message={t`Your purchase is saved and Premium is on. You can sync once Sixfold reaches its server.`}
        />
      )}
      {ownPurchase ? (
        <Section
          footnote={t`If you cancel, everything you saved stays readable and can be exported.`}
        >
          <ListRow
            icon="calendar-refresh-outline"
            title={t`Plan`}
            value={
              ownPurchase.productId === PRODUCT_IDS.yearly
                ? t`Yearly`
                : t`Monthly`
            }
          />
          <ListRow
            icon="credit-card-outline"
            title={t`Manage subscription`}
            value={
              ownPurchase.store === 'appStore' ? 'App Store' : 'Google Play'
            }
            onPress={() =>
              billing
                .openSubscriptionSettings(ownPurchase.productId)
                .catch(reportError)
            }
          />
        </Section>
      ) : (
        <Banner
          message={t`To change or cancel your subscription, use the store where you bought it.`}
        />
      )}
      <GroupLabel>{t`Included`}</GroupLabel>
      <PremiumFeatures />
    </Screen>
  )
}
