import { useLingui } from '@lingui/react/macro'
import {
  countUnusedCodes,
  isLowOnCodes
} from '@sixfold/vault-core/notes/backupCodes'
import type { Note } from '@sixfold/vault-core/vault/items'
import { Badge } from '../../components/Badge'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { ItemRow } from '../items/ItemRow'
import { formatCodesLeft } from './formatCodesLeft'

/** Shows nothing of the text or the codes, which are behind the reveal guard. */
export function NoteRow({ note }: { note: Note }) {
  const { t, i18n } = useLingui()
  const navigation = useVaultNavigation()
  const date = i18n.date(new Date(note.updatedAt), { dateStyle: 'medium' })
  const badge =
    countUnusedCodes(note) === 0 ? (
      <Badge tone="danger" label={t`All used`} />
    ) : (
      <Badge tone="warning" label={t`Running low`} />
    )
  return (
    <ItemRow
      item={note}
      subtitle={
        note.kind === 'backupCodes' ? formatCodesLeft(note) : t`Edited ${date}`
      }
      trailing={isLowOnCodes(note) && badge}
      onPress={() => navigation.navigate('NoteDetail', { id: note.id })}
    />
  )
}
