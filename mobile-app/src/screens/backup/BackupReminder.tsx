import { useLingui } from '@lingui/react/macro'
import {
  BACKUP_STATUS,
  isReminderSnoozed
} from '@sixfold/vault-core/backup/backupStatus'
import { Pressable, View } from 'react-native'
import { useIsTextLarge } from '../../components/fontScaling'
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
  const isStacked = useIsTextLarge()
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
      <View style={styles.controls}>
        <Pressable
          role="button"
          onPress={() => navigation.navigate('Backup')}
          style={({ pressed }) => [styles.link, pressed && styles.pressed]}
        >
          <Icon name="shield-alert-outline" size={20} color="warning" />
          <View style={isStacked ? styles.stackedText : styles.text}>
            <Text variant="caption" style={styles.message}>
              {status.lastBackupAt === null
                ? t`No backup yet`
                : t`New changes since your backup`}
            </Text>
            <Text variant="captionStrong" color="warning">{t`Back up`}</Text>
          </View>
        </Pressable>
        <IconButton
          icon="close"
          iconSize={18}
          label={t`Remind me in a week`}
          onPress={snoozeReminder}
        />
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  reminder: {
    marginBottom: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.warningContainer
  },
  // The touch targets overhang the strip, which leaves room for a sixth code.
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingStart: spacing.md,
    paddingVertical: spacing.sm
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm
  },
  stackedText: { flex: 1 },
  message: { flexShrink: 1 },
  pressed: { opacity: 0.6 }
}))
