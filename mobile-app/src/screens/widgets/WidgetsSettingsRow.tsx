import { useLingui } from '@lingui/react/macro'
import { areWidgetsEnabled } from '@sixfold/vault-core/widgets/widgetSettings'
import { ListRow } from '../../components/ListRow'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useSessionValue } from '../../stores/vaultHooks'

export function WidgetsSettingsRow() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  return (
    <ListRow
      icon="widgets-outline"
      title={t`Widgets and watch`}
      value={useSessionValue(areWidgetsEnabled) ? t`On` : t`Off`}
      onPress={() => navigation.navigate('Widgets')}
    />
  )
}
