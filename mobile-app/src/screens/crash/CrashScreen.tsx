import { useLingui } from '@lingui/react/macro'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'

export function CrashScreen({ onContinue }: { onContinue: () => void }) {
  const { t } = useLingui()
  return (
    <Screen>
      <EmptyState
        icon="shield-lock-outline"
        tone="warning"
        title={t`Something went wrong`}
        message={t`Sixfold has locked your vault. Everything you saved is still there.`}
      >
        <Button label={t`Continue`} onPress={onContinue} />
      </EmptyState>
    </Screen>
  )
}
