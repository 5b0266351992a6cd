import { useLingui } from '@lingui/react/macro'
import type { Note } from '@sixfold/vault-core/vault/items'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { CopyButton } from '../../components/CopyButton'
import { DetailRow } from '../../components/DetailRow'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import { useAsyncAction } from '../../components/useAsyncAction'
import {
  useRouteParams,
  useVaultNavigation
} from '../../navigation/vaultNavigation'
import { useItemOfType } from '../../stores/vaultHooks'
import { spacing } from '../../theme'
import { DeleteItemRow } from '../items/DeleteItemRow'
import { HistoryRow } from '../items/HistoryRow'
import { ItemHeader } from '../items/ItemHeader'
import { MissingItemScreen } from '../items/MissingItemScreen'
import { TravelSafeRow } from '../travel/TravelSafeRow'
import { BackupCodeList, LowCodesBanner } from './BackupCodeList'
import { formatCodesLeft } from './formatCodesLeft'
import { useNoteReveal } from './useNoteReveal'

export function NoteDetailScreen() {
  const { t, i18n } = useLingui()
  const navigation = useVaultNavigation()
  const { id } = useRouteParams<'NoteDetail'>()
  const note = useItemOfType('note', id)
  const entry = useItemOfType('otp', note?.otpEntryId)
  const { isRevealed, revealNote } = useNoteReveal(id)
  const [showContent] = useAsyncAction(revealNote)
  const [openEditor] = useAsyncAction(async () => {
    if (await revealNote()) navigation.navigate('EditNote', { id })
  })
  if (!note) return <MissingItemScreen />

  const hasCodes = note.kind === 'backupCodes'
  const date = i18n.date(new Date(note.updatedAt), { dateStyle: 'medium' })
  return (
    <Screen
      onBack={navigation.goBack}
      trailing={
        <Button variant="text" isCompact label={t`Edit`} onPress={openEditor} />
      }
    >
      <ItemHeader
        item={note}
        subtitle={hasCodes ? formatCodesLeft(note) : t`Edited ${date}`}
      />
      <LowCodesBanner note={note} />
      {isRevealed ? (
        <NoteContent note={note} />
      ) : (
        <HiddenContent note={note} onShow={showContent} />
      )}
      <Card>
        {entry && (
          <ListRow
            icon="timer-lock-outline"
            title={t`Two-factor code`}
            subtitle={[entry.issuer, entry.label].filter(Boolean).join(' · ')}
            isSingleLine
            onPress={() =>
              navigation.navigate('CodeDetail', { id: entry.id }, { pop: true })
            }
          />
        )}
        {note.tags.length > 0 && (
          <ListRow
            icon="tag-outline"
            title={t`Tags`}
            value={note.tags.join(', ')}
          />
        )}
        <TravelSafeRow item={note} />
        <HistoryRow item={note} />
      </Card>
      <Card>
        <DeleteItemRow
          item={note}
          warning={
            hasCodes
              ? t`These codes may be your only way in if you lose your phone.`
              : undefined
          }
        />
      </Card>
    </Screen>
  )
}

function NoteContent({ note }: { note: Note }) {
  const { t } = useLingui()
  const copyButton = <CopyButton label={t`Copy note`} text={note.body} />

  if (note.kind === 'backupCodes')
    return (
      <>
        <BackupCodeList note={note} />
        {note.body !== '' && (
          <Card>
            <DetailRow
              label={t`Notes`}
              value={note.body}
              actions={copyButton}
            />
          </Card>
        )}
      </>
    )

  if (note.body === '')
    return (
      <Card isPadded>
        <Text color="textMuted">{t`This note is empty. Tap Edit to write in it.`}</Text>
      </Card>
    )

  return (
    <Card isPadded style={styles.bodyCard}>
      <Text variant="bodyLarge" style={styles.body}>
        {note.body}
      </Text>
      <View style={styles.copyButton}>{copyButton}</View>
    </Card>
  )
}

function HiddenContent({ note, onShow }: { note: Note; onShow: () => void }) {
  const { t } = useLingui()
  const hasCodes = note.kind === 'backupCodes'
  return (
    <Card isPadded>
      <View style={styles.hidden}>
        <IconTile icon="eye-lock-outline" tone="neutral" size={56} />
        <Text color="textMuted" isCentered>
          {t`Hidden until you confirm it’s you.`}
        </Text>
      </View>
      <Button
        icon="eye-outline"
        label={hasCodes ? t`Show codes` : t`Show note`}
        onPress={onShow}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  bodyCard: { flexDirection: 'row', alignItems: 'flex-start' },
  body: { flex: 1 },
  copyButton: { margin: -spacing.md },
  hidden: { alignItems: 'center', gap: spacing.md, padding: spacing.sm }
})
