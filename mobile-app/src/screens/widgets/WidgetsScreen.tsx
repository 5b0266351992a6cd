import { useLingui } from '@lingui/react/macro'
import {
  areWidgetsEnabled,
  getWidgetBlocker,
  saveWidgetsEnabled,
  selectWidgetEntries
} from '@sixfold/vault-core/widgets/widgetSettings'
import { Banner } from '../../components/Banner'
import { SwitchRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIdentityChecks } from '../../stores/identityStore'
import { useSession } from '../../stores/scopes'
import { useItems, useSessionValue } from '../../stores/vaultHooks'
import {
  useHasPublishFailed,
  useWidgetPublisher
} from '../../stores/widgetStore'
import { BlockerBanner } from './BlockerBanner'
import { PinnedEntriesSection } from './PinnedEntriesSection'
import { SurfacesSection } from './SurfacesSection'
import { WidgetPreview } from './WidgetPreview'

export function WidgetsScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const publisher = useWidgetPublisher()
  const hasPublishFailed = useHasPublishFailed()
  const { confirmIdentity } = useIdentityChecks()
  const isEnabled = useSessionValue(areWidgetsEnabled)
  const blocker = useSessionValue(getWidgetBlocker)
  const entries = selectWidgetEntries(useItems('otp'))

  const [setIsEnabled] = useAsyncAction(async (isOn: boolean) => {
    if (isOn && !(await confirmIdentity(t`Confirm it’s you`))) return
    await saveWidgetsEnabled(session, isOn)
  })

  return (
    <Screen title={t`Widgets and watch`} onBack={navigation.goBack}>
      {blocker && <BlockerBanner blocker={blocker} />}
      {hasPublishFailed && (
        <Banner
          tone="danger"
          title={t`Your widgets and watch weren’t updated`}
          message={t`The accounts in your vault are safe.`}
          action={{ label: t`Try again`, onPress: () => publisher.publish() }}
        />
      )}
      <WidgetPreview entries={entries} />
      <Section
        footnote={t`Pinned accounts are copied out of your vault, so anyone who can unlock this phone or your watch can see their codes, even while Sixfold is locked.`}
      >
        <SwitchRow
          icon="widgets-outline"
          title={t`Show pinned codes`}
          isOn={isEnabled}
          isDisabled={blocker !== null}
          onChange={setIsEnabled}
        />
      </Section>
      <PinnedEntriesSection entries={entries} />
      <SurfacesSection isEnabled={isEnabled} />
    </Screen>
  )
}
