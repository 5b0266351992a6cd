import { useLingui } from '@lingui/react/macro'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { StackIllustration } from '../../components/StackIllustration'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIsPremium } from '../../stores/premiumStore'
import { useItems } from '../../stores/vaultHooks'
import { TabScreen } from '../home/TabScreen'
import { Paywall } from '../premium/Paywall'
import { useRequirePremium } from '../premium/useRequirePremium'
import { LoginList } from './LoginList'

export function LoginsTab() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const isPremium = useIsPremium()
  const requirePremium = useRequirePremium()
  const logins = useItems('login')
  const isEmpty = logins.length === 0
  if (isEmpty && !isPremium) return <Paywall />

  function openNewLoginForm() {
    if (requirePremium()) navigation.navigate('LoginForm')
  }

  return (
    <TabScreen
      title={t`Logins`}
      addAction={{ label: t`Add login`, onPress: openNewLoginForm }}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <EmptyState
          illustration={<StackIllustration icon="form-textbox-password" />}
          title={t`No logins yet`}
          message={t`Keep each password on one screen with its two-factor code.`}
        >
          <Button
            icon="plus"
            label={t`Add a login`}
            onPress={openNewLoginForm}
          />
          <Button
            variant="text"
            label={t`Import from another app`}
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      ) : (
        <LoginList logins={logins} />
      )}
    </TabScreen>
  )
}
