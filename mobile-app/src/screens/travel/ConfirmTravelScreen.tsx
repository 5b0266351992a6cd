import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import type { SyncError } from '@sixfold/vault-core/sync/syncError'
import {
  enterTravelMode,
  saveTravelSafeChoices
} from '@sixfold/vault-core/travel/travelMode'
import { getItemTitle, type Login } from '@sixfold/vault-core/vault/items'
import { useState } from 'react'
import { Badge } from '../../components/Badge'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { ListRow, SwitchRow } from '../../components/ListRow'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIdentityChecks } from '../../stores/identityStore'
import { useSession } from '../../stores/scopes'
import { useSyncEngine } from '../../stores/syncStore'
import { useVaultSettings } from '../../stores/vaultHooks'
import { createSection, SectionList } from '../import/SectionList'
import { TransferItemRow } from '../import/TransferItemRow'
import { TravelErrorBanner } from './TravelErrorBanner'
import { useTravelPlan } from './useTravelMode'

const MAX_NAMED_LOGIN_COUNT = 3

export function ConfirmTravelScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const engine = useSyncEngine()
  const { confirmMasterPassword } = useIdentityChecks()
  const { stayingItems, leavingCount, loginsWithoutCode } = useTravelPlan()
  const { locationLock } = useVaultSettings()
  const [endsLocationLock, setEndsLocationLock] = useState(true)
  const [error, setError] = useState<SyncError | null>(null)

  const [enter, isEntering] = useAsyncAction(async () => {
    setError(null)
    // This also proves that the user knows the password that leaving needs.
    if (!(await confirmMasterPassword(t`Enter your master password`))) return
    const failure = await enterTravelMode(session, engine, { endsLocationLock })
    if (failure) return setError(failure)
    navigation.popTo('TravelMode')
  })

  const header = (
    <>
      <PageIntro
        title={t`Ready to travel?`}
        message={plural(leavingCount, {
          0: 'Everything is travel-safe, so nothing will leave this phone.',
          one: '# item will leave this phone, once sync confirms it has a copy.',
          other:
            '# items will leave this phone, once sync confirms it has a copy.'
        })}
      />
      {stayingItems.length === 0 && (
        <Banner
          tone="warning"
          title={t`Nothing is travel-safe yet`}
          message={t`You would have no codes or passwords on this phone.`}
          action={{
            label: t`Choose items`,
            onPress: () => navigation.navigate('TravelItems')
          }}
        />
      )}
      {loginsWithoutCode.length > 0 && (
        <MissingCodeBanner logins={loginsWithoutCode} />
      )}
      <Section>
        <ListRow
          icon="file-lock-outline"
          title={t`Make a backup first`}
          subtitle={t`Keep it somewhere other than this phone`}
          onPress={() => navigation.navigate('Backup')}
        />
        {locationLock && (
          <SwitchRow
            icon="map-marker-off-outline"
            title={t`Turn off location lock`}
            subtitle={t`It would lock you out on the trip`}
            isOn={endsLocationLock}
            onChange={setEndsLocationLock}
          />
        )}
      </Section>
    </>
  )
  const stayingSection = createSection(
    { label: t`Stays on this phone` },
    stayingItems,
    (item) => (
      <TransferItemRow
        item={item}
        trailing={
          item.trashedAt !== null && <Badge tone="neutral" label={t`Deleted`} />
        }
      />
    )
  )

  return (
    <Screen
      isScrollable={false}
      onBack={navigation.goBack}
      footer={
        <>
          {error && (
            <TravelErrorBanner title={t`Nothing was removed`} error={error} />
          )}
          <Button
            label={t`Turn on travel mode`}
            isLoading={isEntering}
            onPress={enter}
          />
        </>
      }
    >
      <SectionList header={header} sections={[stayingSection]} />
    </Screen>
  )
}

function MissingCodeBanner({ logins }: { logins: Login[] }) {
  const { t } = useLingui()
  const session = useSession()
  const loginCount = logins.length
  const titles = logins.slice(0, MAX_NAMED_LOGIN_COUNT).map(getItemTitle)
  const names = [...titles, ...(loginCount > titles.length ? ['…'] : [])].join(
    ', '
  )
  const [keepCodes] = useAsyncAction(() =>
    saveTravelSafeChoices(
      session,
      new Map(logins.map((login) => [login.otpEntryId!, true]))
    )
  )
  return (
    <Banner
      tone="warning"
      title={plural(loginCount, {
        one: '# login stays without its 2FA code',
        other: '# logins stay without their 2FA codes'
      })}
      message={t`You may not be able to sign in to ${names}.`}
      action={{
        label: plural(loginCount, {
          one: 'Keep the code too',
          other: 'Keep the codes too'
        }),
        onPress: keepCodes
      }}
    />
  )
}
