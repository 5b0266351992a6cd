import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { BREACH_RESULTS } from '@sixfold/vault-core/passwords/passwordResults'
import { isSameDay } from 'date-fns/isSameDay'
import { useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { ProgressBar } from '../../components/ProgressBar'
import { Text } from '../../components/Text'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { getBreachStore } from '../../stores/breachStore'
import { useSessionStore } from '../../stores/defineStore'
import { useServices } from '../../stores/scopes'
import { useDocument } from '../../stores/vaultHooks'
import { sizes, spacing } from '../../theme'

export function BreachCheckFooter() {
  const { t } = useLingui()
  const { network } = useServices()
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline)
  const percent = useSessionStore(
    getBreachStore,
    (state) => state.progressPercent
  )
  const runCheck = useSessionStore(getBreachStore, (state) => state.runCheck)

  const [checkNow] = useAsyncAction(async () => {
    const summary = await runCheck()
    if (summary?.failedCount !== 0) return
    const { breachedCount } = summary
    if (breachedCount === 0)
      return showToast(t`Your passwords were not found in the breach list`)
    showToast(
      plural(breachedCount, {
        one: '# password is in the breach list',
        other: '# passwords are in the breach list'
      }),
      'error'
    )
  })

  return (
    <>
      {isOnline ? (
        <FailureBanner />
      ) : (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t`You’re offline. Connect to check for breaches.`}
        />
      )}
      {percent === null ? (
        <Button
          label={t`Check now`}
          isDisabled={!isOnline}
          onPress={checkNow}
        />
      ) : (
        <View style={styles.progress}>
          <Text variant="bodyStrong" isCentered>
            {t`Checking for breaches… ${percent}%`}
          </Text>
          <ProgressBar label={t`Breach check`} progress={percent / 100} />
        </View>
      )}
      <LastCheckText />
    </>
  )
}

function FailureBanner() {
  const { t } = useLingui()
  const summary = useSessionStore(getBreachStore, (state) => state.summary)
  if (!summary || summary.failedCount === 0) return null
  const { failedCount } = summary
  return (
    <Banner
      tone="warning"
      title={plural(failedCount, {
        one: '# password couldn’t be checked',
        other: '# passwords couldn’t be checked'
      })}
      message={t`Sixfold’s server didn’t answer. Earlier results are kept. Try again in a moment.`}
    />
  )
}

function LastCheckText() {
  const { t, i18n } = useLingui()
  const { clock } = useServices()
  const { lastCheckedAt } = useDocument(BREACH_RESULTS)

  function describeLastCheck(): string {
    if (lastCheckedAt === null) return t`The check never sends your passwords`
    const time = i18n.date(new Date(lastCheckedAt), { timeStyle: 'short' })
    const date = i18n.date(new Date(lastCheckedAt), { dateStyle: 'long' })
    return isSameDay(lastCheckedAt, clock.getTime())
      ? t`Last checked today at ${time}`
      : t`Last checked on ${date}`
  }

  return (
    <Text variant="caption" color="textMuted" isCentered>
      {describeLastCheck()}
    </Text>
  )
}

const styles = StyleSheet.create({
  progress: {
    minHeight: sizes.control,
    justifyContent: 'center',
    gap: spacing.sm
  }
})
