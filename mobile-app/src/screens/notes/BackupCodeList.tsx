import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import {
  countUnusedCodes,
  isCodeUsed,
  isLowOnCodes,
  markCodeUnused,
  markCodeUsed
} from '@sixfold/vault-core/notes/backupCodes'
import type { BackupCode, Note } from '@sixfold/vault-core/vault/items'
import { Pressable, View } from 'react-native'
import { Badge } from '../../components/Badge'
import { Banner } from '../../components/Banner'
import { Card } from '../../components/Card'
import { CopyButton } from '../../components/CopyButton'
import { useIsTextLarge } from '../../components/fontScaling'
import { CheckMark } from '../../components/ListRow'
import { Text } from '../../components/Text'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useServices, useSession } from '../../stores/scopes'
import { createThemedStyles, sizes, spacing } from '../../theme'

export function BackupCodeList({ note }: { note: Note }) {
  const { t } = useLingui()
  const styles = useStyles()
  return (
    <View style={styles.list}>
      <Card>
        {note.codes.map((code, index) => (
          // Unmarking changes a code's id, and a new key would move the screen reader's focus.
          <BackupCodeRow
            key={index}
            note={note}
            code={code}
            codeNumber={index + 1}
          />
        ))}
      </Card>
      <Text variant="caption" color="textMuted" isCentered>
        {t`Tap a code to mark it as used.`}
      </Text>
    </View>
  )
}

export function LowCodesBanner({ note }: { note: Note }) {
  const { t } = useLingui()
  if (!isLowOnCodes(note)) return null
  const unusedCount = countUnusedCodes(note)
  return (
    <Banner
      tone={unusedCount === 0 ? 'danger' : 'warning'}
      title={
        unusedCount === 0
          ? t`No codes left`
          : plural(unusedCount, {
              one: 'Only # code left',
              other: 'Only # codes left'
            })
      }
      message={t`Get new codes on the website, then save them here.`}
    />
  )
}

function BackupCodeRow({
  note,
  code,
  codeNumber
}: {
  note: Note
  code: BackupCode
  codeNumber: number
}) {
  const { t } = useLingui()
  const styles = useStyles()
  const session = useSession()
  const { haptics } = useServices()
  const isUsed = isCodeUsed(note, code)
  const isTextLarge = useIsTextLarge()

  const [toggleMark] = useAsyncAction(async () => {
    await (isUsed ? markCodeUnused : markCodeUsed)(session, note.id, code.id)
    haptics.play('tick')
  })

  return (
    <View style={styles.row}>
      <Pressable
        role="checkbox"
        aria-checked={isUsed}
        aria-label={Array.from(code.value).join(' ')}
        onPress={() => toggleMark()}
        style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
      >
        <CheckMark isChecked={isUsed} />
        <Text
          variant="mono"
          color={isUsed ? 'textMuted' : 'text'}
          style={[styles.value, isUsed && styles.usedValue]}
        >
          {code.value}
        </Text>
        {isUsed && !isTextLarge && <Badge label={t`Used`} />}
      </Pressable>
      {!isUsed && (
        <View style={styles.copyButton}>
          <CopyButton label={t`Copy code ${codeNumber}`} text={code.value} />
        </View>
      )}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  toggle: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm
  },
  pressed: { backgroundColor: colors.surfaceRaised },
  value: { flex: 1 },
  usedValue: { textDecorationLine: 'line-through' },
  copyButton: { marginEnd: spacing.xs }
}))
