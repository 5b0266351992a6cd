import { useLingui } from '@lingui/react/macro'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useItems } from '../../stores/vaultHooks'
import { TabScreen } from '../home/TabScreen'
import { CodeList } from './CodeList'
import { NoCodes } from './NoCodes'

export function CodesTab() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const entries = useItems('otp')
  const isEmpty = entries.length === 0
  return (
    <TabScreen
      title={t`Codes`}
      isScrollable={isEmpty}
      addAction={{
        label: t`Add an account`,
        onPress: () => navigation.navigate('ScanCode')
      }}
    >
      {isEmpty ? <NoCodes /> : <CodeList entries={entries} />}
    </TabScreen>
  )
}
