import { useLingui } from '@lingui/react/macro'
import { PRODUCT_IDS } from '@sixfold/vault-core/premium/products'
import { Pressable, StyleSheet, View } from 'react-native'
import { reportError } from '../../components/reportError'
import { Text } from '../../components/Text'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import type { Offer } from '../../services/billing'
import { useServices } from '../../stores/scopes'
import { opacities, sizes, spacing } from '../../theme'
import { getPrivacyPolicyUrl } from '../settings/privacyPolicy'

const APP_STORE_TERMS_URL =
  'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/'

export function RenewalTerms({ offer }: { offer: Offer }) {
  const { t } = useLingui()
  const { displayPrice } = offer
  return (
    <Text variant="caption" color="textMuted" isCentered>
      {offer.productId === PRODUCT_IDS.yearly
        ? t`Renews at ${displayPrice} every year until you cancel in your store account, at least a day before it renews.`
        : t`Renews at ${displayPrice} every month until you cancel in your store account, at least a day before it renews.`}
    </Text>
  )
}

export function PaywallLinks() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { deviceInfo, links } = useServices()
  const openUrl = (url: string) => void links.openUrl(url).catch(reportError)

  return (
    <View style={styles.links}>
      <Link
        label={t`Bought on another phone?`}
        onPress={() => navigation.navigate('SignIn')}
      />
      <Link
        label={t`Privacy`}
        onPress={() => openUrl(getPrivacyPolicyUrl(deviceInfo))}
      />
      {deviceInfo.platform === 'ios' && (
        <Link label={t`Terms`} onPress={() => openUrl(APP_STORE_TERMS_URL)} />
      )}
    </View>
  )
}

function Link({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="link"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Text variant="label" color="textMuted" style={styles.linkText}>
        {label}
      </Text>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -spacing.md
  },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm
  },
  linkText: { textDecorationLine: 'underline' },
  pressed: { opacity: opacities.pressed }
})
