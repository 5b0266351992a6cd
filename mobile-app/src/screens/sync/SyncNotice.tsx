import { useLingui } from '@lingui/react/macro'
import { SYNC_STATE } from '@sixfold/vault-core/sync/syncState'
import { differenceInDays } from 'date-fns/differenceInDays'
import { Pressable } from 'react-native'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useServices } from '../../stores/scopes'
import { useSyncActivity, useSyncStatus } from '../../stores/syncStore'
import { useDocument } from '../../stores/vaultHooks'
import { createThemedStyles, radii, sizes, spacing } from '../../theme'
import { describeSyncStatus } from './describeSyncStatus'

/** A shorter wait resolves itself, and needs no attention. */
const MAX_QUEUED_DAY_COUNT = 3

/** One line on the home screen, only while sync needs the user. */
export function SyncNotice() {
  const styles = useStyles()
  const navigation = useVaultNavigation()
  const text = useNoticeText()
  if (text === null) return null
  return (
    <Pressable
      role="button"
      aria-label={text}
      onPress={() => navigation.navigate('Sync')}
      style={({ pressed }) => [styles.notice, pressed && styles.pressed]}
    >
      <Icon name="cloud-alert-outline" size={20} color="warning" />
      <Text variant="captionStrong" style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-right" size={20} />
    </Pressable>
  )
}

function useNoticeText(): string | null {
  const { t } = useLingui()
  const { clock } = useServices()
  const status = useSyncStatus()
  const { problem } = useSyncActivity()
  const { checkpoint, wasRolledBack } = useDocument(SYNC_STATE)

  if (status === 'off') return null
  if (status === 'error') return describeSyncStatus(status, problem).title
  if (status === 'conflict') return t`Review edits from two devices`
  if (wasRolledBack) return t`The server had an older copy`
  const isOverdue =
    status === 'queued' &&
    (checkpoint === null ||
      differenceInDays(clock.getTime(), checkpoint.syncedAt) >=
        MAX_QUEUED_DAY_COUNT)
  return isOverdue ? t`This phone hasn’t synced lately` : null
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  pressed: { backgroundColor: colors.surfaceRaised },
  text: { flex: 1 }
}))
