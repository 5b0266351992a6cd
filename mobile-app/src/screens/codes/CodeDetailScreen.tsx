import { useLingui } from '@lingui/react/macro'
import { formatSecret } from '@sixfold/vault-core/otp/formatCode'
import { editItem } from '@sixfold/vault-core/vault/itemOperations'
import type { OtpEntry } from '@sixfold/vault-core/vault/items'
import { isWidgetEntry } from '@sixfold/vault-core/widgets/widgetSettings'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { DetailRow } from '../../components/DetailRow'
import { ListRow, SwitchRow } from '../../components/ListRow'
import { LiveCodeRow } from '../../components/live-code/LiveCodeRow'
import { reportError } from '../../components/reportError'
import { Screen } from '../../components/Screen'
import { SecretRow } from '../../components/SecretRow'
import { Text } from '../../components/Text'
import { useAsyncAction } from '../../components/useAsyncAction'
import {
  useRouteParams,
  useVaultNavigation
} from '../../navigation/vaultNavigation'
import { useIdentityChecks } from '../../stores/identityStore'
import { useSession } from '../../stores/scopes'
import { useItemOfType, useVaultSettings } from '../../stores/vaultHooks'
import { DeleteItemRow } from '../items/DeleteItemRow'
import { HistoryRow } from '../items/HistoryRow'
import { ItemHeader } from '../items/ItemHeader'
import { MissingItemScreen } from '../items/MissingItemScreen'
import { LinkedNotes } from '../notes/LinkedNotes'
import { LiveActivityRow } from '../widgets/LiveActivityRow'
import { TravelSafeRow } from '../travel/TravelSafeRow'
import { ExportQrRow } from './ExportQrRow'
import { formatAlgorithm, formatPeriod, OTP_TYPE_LABELS } from './otpLabels'

export function CodeDetailScreen() {
  const entry = useItemOfType('otp', useRouteParams<'CodeDetail'>().id)
  return entry ? <CodeDetail entry={entry} /> : <MissingItemScreen />
}

function CodeDetail({ entry }: { entry: OtpEntry }) {
  const { t, i18n } = useLingui()
  const navigation = useVaultNavigation()
  const session = useSession()
  const { authorizeSecretAccess } = useIdentityChecks()
  const NotesRow = useVaultSettings().revealNeedsBiometric
    ? SecretRow
    : DetailRow

  const [openForm] = useAsyncAction(async () => {
    // The form shows the notes, which the reveal guard covers.
    if (
      entry.notes === '' ||
      (await authorizeSecretAccess(t`Confirm it’s you to edit`))
    )
      navigation.navigate('EditCode', { id: entry.id })
  })

  const date = i18n.date(new Date(entry.createdAt), { dateStyle: 'long' })
  return (
    <Screen
      onBack={navigation.goBack}
      trailing={
        <Button variant="text" isCompact label={t`Edit`} onPress={openForm} />
      }
    >
      <ItemHeader item={entry} />
      <Card>
        <LiveCodeRow entry={entry} />
        <SecretRow
          label={t`Setup key`}
          value={entry.secret}
          displayValue={formatSecret(entry.secret)}
        />
        {entry.tags.length > 0 && (
          <DetailRow label={t`Tags`} value={entry.tags.join(', ')} />
        )}
        {entry.notes !== '' && (
          <NotesRow label={t`Notes`} value={entry.notes} />
        )}
      </Card>
      <LinkedNotes otpEntryId={entry.id} />
      <Card>
        <SwitchRow
          icon="pin-outline"
          title={t`Pin to the top`}
          isOn={entry.pinned}
          onChange={(pinned) =>
            editItem(session, entry, { pinned }).catch(reportError)
          }
        />
        {isWidgetEntry(entry) && <LiveActivityRow entry={entry} />}
        <ExportQrRow entry={entry} />
        <TravelSafeRow item={entry} />
        <HistoryRow item={entry} />
      </Card>
      <ParametersCard entry={entry} />
      <Card>
        <DeleteItemRow
          item={entry}
          warning={t`This doesn’t turn off two-factor sign-in, so make sure that you have another way in.`}
        />
      </Card>
      <Text variant="caption" color="textMuted" isCentered>
        {t`Added ${date}`}
      </Text>
    </Screen>
  )
}

function ParametersCard({ entry }: { entry: OtpEntry }) {
  const { t } = useLingui()
  return (
    <Card>
      <ListRow title={t`Type`} value={t(OTP_TYPE_LABELS[entry.otpType])} />
      <ListRow title={t`Algorithm`} value={formatAlgorithm(entry.algorithm)} />
      <ListRow title={t`Digits`} value={String(entry.digits)} />
      {entry.otpType === 'hotp' ? (
        <ListRow title={t`Counter`} value={String(entry.counter)} />
      ) : (
        <ListRow title={t`Period`} value={formatPeriod(entry.period)} />
      )}
    </Card>
  )
}
