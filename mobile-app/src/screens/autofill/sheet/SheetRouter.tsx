import { useLingui } from '@lingui/react/macro'
import {
  resolveSheetRequest,
  type Refusal,
  type SheetTask
} from '@sixfold/vault-core/autofill/sheetTask'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { LoadingState } from '../../../components/LoadingState'
import { reportError } from '../../../components/reportError'
import { getLockStore, useLockPhase } from '../../../stores/lockStore'
import { useAppScope } from '../../../stores/scopes'
import { SplashScreen } from '../../unlock/SplashScreen'
import { UnlockPanel } from '../../unlock/UnlockPanel'
import { NoticeScreen } from './NoticeScreen'
import { RefusalScreen } from './RefusalScreen'
import { RequesterCard } from './RequesterCard'
import { SheetScreen } from './SheetScreen'
import { UnlockedSheet } from './UnlockedSheet'

/** Establishes who is asking, then unlocks. Unmounting it locks the vault. */
export function SheetRouter({ requestJson }: { requestJson: string }) {
  const { t } = useLingui()
  const app = useAppScope()
  const phase = useLockPhase()
  const [task, setTask] = useState<SheetTask | Refusal | null>(null)

  useEffect(() => {
    const { start, lock } = getLockStore(app).getState()
    void start()
    return () => lock('system')
  }, [app])

  useEffect(() => {
    if (task !== null) return
    resolveSheetRequest(app.services.network, requestJson).then(
      setTask,
      reportError
    )
  }, [app, requestJson, task])

  if (phase.name === 'starting') return <SplashScreen />
  if (task === null) {
    return (
      <SheetScreen title="Sixfold">
        <LoadingState message={t`Checking who’s asking…`} />
      </SheetScreen>
    )
  }
  if (task.kind === 'refusal')
    return <RefusalScreen refusal={task} onRetry={() => setTask(null)} />

  switch (phase.name) {
    case 'failed':
      return (
        <NoticeScreen
          icon="database-alert-outline"
          tone="warning"
          title={t`Your vault didn’t open`}
          message={t`Nothing has been changed. Open the Sixfold app to see what to do.`}
        />
      )
    case 'onboarding':
      return (
        <NoticeScreen
          icon="shield-key-outline"
          title={t`Set up Sixfold first`}
          message={t`Open the Sixfold app and create or restore your vault, then come back.`}
        />
      )
    case 'locked':
      return (
        <SheetScreen>
          <RequesterCard requester={task.requester} />
          <View style={styles.topSpace} />
          <UnlockPanel
            methods={phase.methods}
            isLockedByUser={phase.isLockedByUser}
          />
          <View style={styles.bottomSpace} />
        </SheetScreen>
      )
    case 'unlocked':
      return <UnlockedSheet scope={phase.scope} task={task} />
  }
}

const styles = StyleSheet.create({
  topSpace: { flexGrow: 1 },
  bottomSpace: { flexGrow: 2 }
})
