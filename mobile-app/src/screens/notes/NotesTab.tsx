import { useLingui } from '@lingui/react/macro'
import { EmptyState } from '../../components/EmptyState'
import { StackIllustration } from '../../components/StackIllustration'
import { TabScreen } from '../home/TabScreen'

export function NotesTab() {
  const { t } = useLingui()
  return (
    <TabScreen title={t`Notes`} isScrollable>
      <EmptyState
        illustration={<StackIllustration icon="note-text-outline" />}
        title={t`No notes yet`}
        message={t`Keep backup codes and private notes beside your accounts.`}
      />
    </TabScreen>
  )
}
