import { useLingui } from '@lingui/react/macro'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useLockActions } from '../../stores/lockStore'

export function StartupFailureScreen({
  reason
}: {
  reason: 'newerFormat' | 'unreadable'
}) {
  const { t } = useLingui()
  const [retry, isPending] = useAsyncAction(useLockActions().start)

  if (reason === 'newerFormat') {
    return (
      <Screen>
        <EmptyState
          icon="update"
          title={t`Update Sixfold`}
          message={t`Your vault was saved by a newer version. It’s safe, and will open once you update the app.`}
        />
      </Screen>
    )
  }
  return (
    <Screen>
      <EmptyState
        icon="database-alert-outline"
        tone="warning"
        title={t`Your vault didn’t open`}
        message={t`Nothing has been changed. Check that this phone has free storage, or restart it. Don’t delete the app unless you have a backup.`}
      >
        <Button label={t`Try again`} isLoading={isPending} onPress={retry} />
      </EmptyState>
    </Screen>
  )
}
