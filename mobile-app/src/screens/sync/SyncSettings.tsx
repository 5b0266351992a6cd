import { useLingui } from '@lingui/react/macro'
import { SYNC_STATE } from '@sixfold/vault-core/sync/syncState'
import { Banner } from '../../components/Banner'
import { ListRow } from '../../components/ListRow'
import { PickerRow } from '../../components/PickerRow'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIdentityChecks } from '../../stores/identityStore'
import { useSession } from '../../stores/scopes'
import { useSyncActivity } from '../../stores/syncStore'
import { useDocument } from '../../stores/vaultHooks'
import { useIsTravelModeOn } from '../travel/useTravelMode'
import { AccountActions } from './AccountActions'
import { ConflictSection } from './ConflictSection'
import { formatLastSync } from './formatLastSync'
import { StatusCard } from './StatusCard'
import { useCurrentTime } from './useCurrentTime'
import { useSetSyncProvider } from './useSetSyncProvider'

const LAST_SYNC_REFRESH_MS = 20_000

export function SyncSettings() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { email, provider, checkpoint } = useDocument(SYNC_STATE)
  const { problem } = useSyncActivity()
  const setProvider = useSetSyncProvider()
  const now = useCurrentTime(LAST_SYNC_REFRESH_MS)
  const isTravelling = useIsTravelModeOn()
  const isKeyRefused =
    problem === 'wrong_key' || problem === 'wrong_key_or_account'

  return (
    <Screen title={t`Sync`} onBack={navigation.goBack}>
      <StatusCard />
      <SyncBanners />
      <ConflictSection />
      <Section label={t`Account`}>
        {isTravelling ? (
          <ListRow
            icon="cloud-outline"
            title={t`Provider`}
            value={t`Sixfold Sync`}
          />
        ) : (
          <PickerRow
            icon="cloud-outline"
            title={t`Provider`}
            options={[
              { value: 'sixfold', label: t`Sixfold Sync` },
              { value: 'none', label: t`Off` }
            ]}
            value={provider}
            onChange={setProvider}
          />
        )}
        <ListRow icon="email-outline" title={t`Email`} value={email ?? ''} />
        <ListRow
          icon="history"
          title={t`Last synced`}
          value={formatLastSync(checkpoint?.syncedAt, now)}
        />
      </Section>
      {isTravelling ? (
        <Banner
          icon="airplane"
          title={t`Travel mode is on`}
          message={t`Your sync key and account settings are unavailable until you turn it off.`}
        />
      ) : (
        <>
          {!isKeyRefused && <DeviceSection />}
          <AccountActions />
        </>
      )}
    </Screen>
  )
}

function SyncBanners() {
  const { t } = useLingui()
  const session = useSession()
  const { pendingSyncKey, wasRolledBack } = useDocument(SYNC_STATE)
  const [dismissRollback] = useAsyncAction(() =>
    session.updateDocument(SYNC_STATE, () => ({ wasRolledBack: false }))
  )
  return (
    <>
      {pendingSyncKey !== null && (
        <Banner
          tone="warning"
          title={t`Your new sync key isn’t active yet`}
          message={t`It takes over at the next sync. Keep both keys until then.`}
        />
      )}
      {wasRolledBack && (
        <Banner
          tone="warning"
          title={t`The server had an older copy`}
          message={t`Nothing on this phone was lost. Open Sixfold on your other devices, so that they sync their latest changes too.`}
          action={{ label: t`Got it`, onPress: dismissRollback }}
        />
      )}
    </>
  )
}

function DeviceSection() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const { confirmIdentity } = useIdentityChecks()
  const [showKey] = useAsyncAction(async (route: 'AddDevice' | 'SyncKey') => {
    if (await confirmIdentity(t`Confirm it’s you to show your sync key`))
      navigation.navigate(route)
  })
  return (
    <Section label={t`Your other devices`}>
      <ListRow
        icon="qrcode"
        title={t`Add a device`}
        subtitle={t`Show the code that opens your vault there`}
        onPress={() => showKey('AddDevice')}
      />
      <ListRow
        icon="key-chain"
        title={t`Sync key`}
        subtitle={t`You need it if you lose this phone`}
        onPress={() => showKey('SyncKey')}
      />
    </Section>
  )
}
