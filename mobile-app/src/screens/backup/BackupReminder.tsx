import { useLingui } from '@lingui/react/macro'
import {
  BACKUP_STATUS,
  isReminderSnoozed
} from '@sixfold/vault-core/backup/backupStatus'
import { Pressable, View } from 'react-native'
import { Icon } from '../../components/Icon'
import { IconButton } from '../../components/IconButton'
import { Text } from '../../components/Text'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useSession } from '../../stores/scopes'
import { useIsSyncUpToDate } from '../../stores/syncStore'
import { createThemedStyles, radii, sizes, spacing } from '../../theme'
import { useIsTravelModeOn } from '../travel/useTravelMode'
import { useBackupStatus } from './useBackupStatus'

/** One line on the home screen while the vault has changes that exist nowhere else. */
export function BackupReminder() {
  const { t } = useLingui()
  const styles = useStyles()
  const navigation = useVaultNavigation()
  const session = useSession()
  const { clock } = session.device
  const { status, hasNewChanges } = useBackupStatus()
  const isSynced = useIsSyncUpToDate()
  const isTravelling = useIsTravelModeOn()
  const [snoozeReminder] = useAsyncAction(() =>
    session.updateDocument(BACKUP_STATUS, () => ({
      reminderDismissedAt: clock.getTime()
    }))
  )
  if (
    !hasNewChanges ||
    isSynced ||
    isTravelling ||
    isReminderSnoozed(status, clock.getTime())
  )
    return null

  return (
    <View style={styles.reminder}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Backup')}
        style={({ pressed }) => [styles.link, pressed && styles.pressed]}
      >
        <Icon name="shield-alert-outline" size={20} color="warning" />
        <Text variant="caption" style={styles.message}>
          {status.lastBackupAt === null
            ? t`No backup yet`
            : t`New changes since your backup`}
        </Text>
        <Text variant="captionStrong" color="warning">{t`Back up`}</Text>
      </Pressable>
      <IconButton
        icon="close"
        iconSize={18}
        label={t`Remind me in a week`}
        onPress={snoozeReminder}
      />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.warningContainer
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingStart: spacing.md
  },
  message: { flex: 1 },
  pressed: { opacity: 0.6 }
}))
