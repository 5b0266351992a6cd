import { useLingui } from '@lingui/react/macro'
import { StyleSheet, View } from 'react-native'
import { FeatureRow } from '../../components/FeatureRow'
import { spacing } from '../../theme'

export function PremiumFeatures() {
  const { t } = useLingui()
  return (
    <View style={styles.list}>
      <FeatureRow
        icon="form-textbox-password"
        title={t`Passwords and passkeys`}
        text={t`Saved, generated and filled for you.`}
      />
      <FeatureRow
        icon="cloud-sync-outline"
        title={t`Encrypted sync`}
        text={t`On all your devices. We can’t read it.`}
      />
      <FeatureRow
        icon="shield-check-outline"
        title={t`Breach monitor and score`}
        text={t`Know what to fix first.`}
      />
      <FeatureRow
        icon="airplane"
        title={t`Protection on the road`}
        text={t`Decoy vault, travel mode, location lock.`}
      />
    </View>
  )
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } })
