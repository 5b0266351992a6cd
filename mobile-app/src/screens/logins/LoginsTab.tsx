import { useLingui } from '@lingui/react/macro'
import { EmptyState } from '../../components/EmptyState'
import { StackIllustration } from '../../components/StackIllustration'
import { TabScreen } from '../home/TabScreen'

export function LoginsTab() {
  const { t } = useLingui()
  return (
    <TabScreen title={t`Logins`} isScrollable>
      <EmptyState
        illustration={<StackIllustration icon="form-textbox-password" />}
        title={t`No logins yet`}
        message={t`Usernames and passwords that you save appear here.`}
      />
    </TabScreen>
  )
}
