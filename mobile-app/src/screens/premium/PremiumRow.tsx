import { useLingui } from '@lingui/react/macro'
import { Badge } from '../../components/Badge'
import { ListRow } from '../../components/ListRow'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { usePremiumStatus } from '../../stores/premiumStore'
import { useRenewalText } from './useRenewalText'

/** The row in Settings. */
export function PremiumRow() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const status = usePremiumStatus()
  const renewalText = useRenewalText()
  const offerText =
    status === 'lapsed'
      ? t`Your subscription has ended`
      : t`Passwords, sync and more protection`

  return (
    <ListRow
      icon="star-four-points-outline"
      title={t`Premium`}
      subtitle={renewalText ?? offerText}
      trailing={
        status === 'premium' && <Badge tone="primary" label={t`Active`} />
      }
      onPress={() =>
        navigation.navigate(status === 'premium' ? 'Subscription' : 'Paywall')
      }
    />
  )
}
