import { useLingui } from '@lingui/react/macro'
import {
  PRODUCT_IDS,
  type ProductId
} from '@sixfold/vault-core/premium/products'
import { useState } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Logo } from '../../components/Logo'
import { Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import { usePremiumStatus } from '../../stores/premiumStore'
import { spacing, useTheme } from '../../theme'
import { CheckoutBanner } from './CheckoutBanner'
import { OFFER_ROW_HEIGHT, OfferList } from './OfferList'
import { PaywallLinks, RenewalTerms } from './PaywallTerms'
import { PremiumFeatures } from './PremiumFeatures'
import { useCheckout } from './useCheckout'
import { useOffers } from './useOffers'

/** With `onClose` it is a screen of its own. Without, it fills a tab. */
export function Paywall({ onClose }: { onClose?: () => void }) {
  const { t } = useLingui()
  const { colors } = useTheme()
  const hasLapsed = usePremiumStatus() === 'lapsed'
  const { offers, reloadOffers } = useOffers()
  const { buy, isBuying, restore, isRestoring, problem } = useCheckout()
  const [preferredId, setPreferredId] = useState<ProductId>(PRODUCT_IDS.yearly)
  const offer =
    offers?.find(({ productId }) => productId === preferredId) ?? offers?.[0]
  const isStoreUnreachable = offers?.length === 0

  return (
    <Screen
      onClose={onClose}
      isTab={!onClose}
      contentStyle={onClose ? styles.underHeader : undefined}
      footer={
        <>
          {problem && <CheckoutBanner problem={problem} />}
          {offer && !problem && <RenewalTerms offer={offer} />}
          <View>
            <Button
              label={isStoreUnreachable ? t`Try again` : t`Continue`}
              isLoading={isBuying}
              isDisabled={offers === null || isRestoring}
              onPress={offer ? () => buy(offer.productId) : reloadOffers}
            />
            <Button
              variant="text"
              isCompact
              label={t`Restore purchase`}
              isLoading={isRestoring}
              isDisabled={isBuying}
              onPress={restore}
              style={styles.restoreButton}
            />
          </View>
        </>
      }
    >
      <View style={styles.heading}>
        <Logo size={48} />
        <Text role="heading" variant="title">{t`Sixfold Premium`}</Text>
        <Text color="textMuted">
          {hasLapsed
            ? t`Premium has ended. All you saved is still yours.`
            : t`Your 2FA codes stay free and unlimited.`}
        </Text>
      </View>
      <PremiumFeatures />
      {offers === null && (
        <View style={styles.loading}>
          <ActivityIndicator
            aria-label={t`Loading prices`}
            color={colors.primary}
          />
        </View>
      )}
      {isStoreUnreachable && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t`Can’t load the prices`}
          message={t`Check your connection and that you’re signed in to the store.`}
        />
      )}
      {offers && offer && (
        <OfferList
          offers={offers}
          selectedId={offer.productId}
          onSelect={setPreferredId}
        />
      )}
      <PaywallLinks />
    </Screen>
  )
}

const styles = StyleSheet.create({
  underHeader: { paddingTop: 0 },
  heading: {
    alignItems: 'flex-start',
    gap: 6,
    paddingHorizontal: spacing.xs
  },
  loading: {
    minHeight: 2 * OFFER_ROW_HEIGHT + spacing.sm,
    justifyContent: 'center'
  },
  restoreButton: { marginTop: spacing.xs, marginBottom: -spacing.xs }
})
