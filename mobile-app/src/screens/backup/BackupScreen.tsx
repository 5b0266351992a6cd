import { useLingui } from '@lingui/react/macro'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { FeatureRow } from '../../components/FeatureRow'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { DamagedRecordsBanner } from '../home/DamagedRecordsBanner'
import { useChooseFile } from '../import/usePickedFile'
import { formatBackupDate } from './backupLabels'
import { useBackupStatus } from './useBackupStatus'

export function BackupScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const {
    status: { lastBackupAt },
    itemCount,
    hasNewChanges
  } = useBackupStatus()
  const [chooseFile] = useChooseFile('restore')
  const isCurrent = lastBackupAt !== null && !hasNewChanges

  return (
    <Screen
      title={t`Backup`}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t`Create a backup`}
          isDisabled={itemCount === 0}
          onPress={() => navigation.navigate('CreateBackup')}
        />
      }
    >
      <Card>
        <ListRow
          leading={
            <IconTile
              size={44}
              icon={isCurrent ? 'shield-check-outline' : 'shield-alert-outline'}
              tone={isCurrent ? 'primary' : 'warning'}
            />
          }
          title={lastBackupAt === null ? t`No backup yet` : t`Last backup`}
          subtitle={
            lastBackupAt === null
              ? t`Save one, so that losing this phone can’t lock you out.`
              : formatBackupDate(lastBackupAt)
          }
        />
      </Card>
      {lastBackupAt !== null && hasNewChanges && (
        <Banner
          tone="warning"
          message={t`Your vault has changed since then. Create a new backup.`}
        />
      )}
      {itemCount === 0 && (
        <Banner
          message={t`There’s nothing to back up until you add or restore an item.`}
        />
      )}
      <DamagedRecordsBanner />
      <Card isPadded>
        <FeatureRow
          icon="lock-outline"
          title={t`Everything in one encrypted file`}
          text={t`Codes, logins, passkeys and notes, opened only by your passphrase.`}
        />
        <FeatureRow
          icon="check-decagram-outline"
          title={t`Tested before you save it`}
          text={t`Sixfold opens each backup again to prove that it works.`}
        />
        <FeatureRow
          icon="folder-outline"
          title={t`Keep it off this phone`}
          text={t`On a computer, a USB drive or any cloud drive.`}
        />
      </Card>
      <Section
        footnote={t`Restoring adds to your vault. It never deletes anything.`}
      >
        <ListRow
          icon="backup-restore"
          title={t`Restore a backup`}
          onPress={chooseFile}
        />
      </Section>
    </Screen>
  )
}
