import { useLingui } from '@lingui/react/macro'
import {
  listLiveVersions,
  MAX_VERSION_COUNT,
  type LiveVersion
} from '@sixfold/vault-core/vault/records'
import { restoreVersion } from '@sixfold/vault-core/vault/restoreVersion'
import { useState } from 'react'
import { Badge } from '../../components/Badge'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { DetailRow } from '../../components/DetailRow'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { SecretRow } from '../../components/SecretRow'
import { Section } from '../../components/Section'
import { Sheet } from '../../components/Sheet'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import {
  useRouteParams,
  useVaultNavigation
} from '../../navigation/vaultNavigation'
import { useSession } from '../../stores/scopes'
import { useItem, useRecord } from '../../stores/vaultHooks'
import { ItemHeader } from './ItemHeader'
import { MissingItemScreen } from './MissingItemScreen'
import { describeChange, listVersionFields } from './versionFields'

export function ItemHistoryScreen() {
  const { t, i18n } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const { id } = useRouteParams<'ItemHistory'>()
  const item = useItem(id)
  const record = useRecord(id)
  const [openVersion, setOpenVersion] = useState<LiveVersion | null>(null)

  const [restore, isRestoring] = useAsyncAction(async (versionId: string) => {
    const restoredId = await restoreVersion(session, id, versionId)
    setOpenVersion(null)
    // Restoring another HOTP secret creates a new entry.
    if (restoredId === id) navigation.goBack()
    else navigation.popTo('CodeDetail', { id: restoredId })
    showToast(t`Version restored`)
  })

  if (!item || !record) return <MissingItemScreen />
  const versions = listLiveVersions(record)
  const versionCount = MAX_VERSION_COUNT
  const formatTime = ({ updatedAt }: LiveVersion) =>
    i18n.date(new Date(updatedAt), { dateStyle: 'medium', timeStyle: 'short' })

  return (
    <Screen title={t`History`} onBack={navigation.goBack}>
      <ItemHeader item={item} />
      <Section
        footnote={t`Sixfold keeps the last ${versionCount} versions. Restoring one adds it as the newest.`}
      >
        {versions.map((version, index) => (
          <ListRow
            key={version.versionId}
            title={formatTime(version)}
            subtitle={describeChange(version, versions[index + 1])}
            trailing={
              index === 0 && <Badge tone="primary" label={t`Current`} />
            }
            onPress={() => setOpenVersion(version)}
          />
        ))}
      </Section>
      {openVersion && (
        <Sheet
          isOpen
          title={formatTime(openVersion)}
          onClose={() => setOpenVersion(null)}
        >
          <VersionCard version={openVersion} />
          {openVersion.versionId !== versions[0]?.versionId && (
            <Button
              icon="restore"
              label={t`Restore this version`}
              isLoading={isRestoring}
              onPress={() => restore(openVersion.versionId)}
            />
          )}
        </Sheet>
      )}
    </Screen>
  )
}

function VersionCard({ version }: { version: LiveVersion }) {
  const fields = listVersionFields(version).filter(
    (field) => field.value !== ''
  )
  return (
    <Card>
      {fields.map(({ label, value, isSecret }) =>
        isSecret ? (
          <SecretRow key={label} label={label} value={value} />
        ) : (
          <DetailRow key={label} label={label} value={value} />
        )
      )}
    </Card>
  )
}
