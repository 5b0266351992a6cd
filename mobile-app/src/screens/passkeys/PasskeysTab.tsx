import { useLingui } from '@lingui/react/macro'
import { EmptyState } from '../../components/EmptyState'
import { StackIllustration } from '../../components/StackIllustration'
import { TabScreen } from '../home/TabScreen'

export function PasskeysTab() {
  const { t } = useLingui()
  return (
    <TabScreen title={t`Passkeys`} isScrollable>
      <EmptyState
        illustration={<StackIllustration icon="account-key-outline" />}
        title={t`No passkeys yet`}
        message={t`Passkeys sign you in without a password. The ones that you save appear here.`}
      />
    </TabScreen>
  )
}
