import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import type { Backup } from '@sixfold/vault-core/backup/backupFile'
import {
  BACKUP_STATUS,
  createBackupStatus
} from '@sixfold/vault-core/backup/backupStatus'
import { countActiveRecords } from '@sixfold/vault-core/backup/restoreBackup'
import { createDocumentWrite } from '@sixfold/vault-core/vault/documents'
import { useState } from 'react'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useAccessNavigation } from '../../navigation/accessNavigation'
import { useLockPhase } from '../../stores/lockStore'
import { usePendingContent } from '../../stores/pendingContent'
import { pickFile, type PickedFile } from '../../stores/pickedFileStore'
import { useServices } from '../../stores/scopes'
import { formatBackupDate } from './backupLabels'
import { OpenBackup } from './OpenBackup'

/** Restores from onboarding or recovery, where the backup becomes the content of a new vault. */
export function RestoreFirstVaultScreen() {
  const { t } = useLingui()
  const { goBack } = useAccessNavigation()
  const { files } = useServices()
  // `pickCount` remounts the form for each file.
  const [picked, setPicked] = useState<{
    file: PickedFile
    pickCount: number
  } | null>(null)
  const [backup, setBackup] = useState<Backup | null>(null)
  const [chooseFile, isChoosing] = useAsyncAction(async () => {
    const file = await pickFile(files)
    if (file) setPicked({ file, pickCount: (picked?.pickCount ?? 0) + 1 })
  })

  if (backup) return <BackupOpened backup={backup} />
  if (picked) {
    return (
      <OpenBackup
        key={picked.pickCount}
        file={picked.file}
        onOpen={setBackup}
        onChooseFile={chooseFile}
        onBack={goBack}
      />
    )
  }
  return (
    <Screen
      title={t`Restore a backup`}
      onBack={goBack}
      footer={
        <Button
          icon="file-outline"
          label={t`Choose a file`}
          isLoading={isChoosing}
          onPress={chooseFile}
        />
      }
    >
      <EmptyState
        icon="backup-restore"
        title={t`Find your backup`}
        message={t`Its name ends in .sixfold. You’ll also need the passphrase that you chose for it.`}
      />
    </Screen>
  )
}

function BackupOpened({ backup }: { backup: Backup }) {
  const { t } = useLingui()
  const navigation = useAccessNavigation()
  const pendingContent = usePendingContent()
  const replacesVault = useLockPhase().name === 'locked'
  const itemCount = countActiveRecords(backup.records)
  const date = formatBackupDate(backup.createdAt)

  function continueToProtection() {
    pendingContent.set({
      records: backup.records,
      documents: [
        createDocumentWrite(BACKUP_STATUS, createBackupStatus(backup))
      ]
    })
    navigation.navigate('ChooseProtection')
  }

  return (
    <Screen
      title={t`Restore a backup`}
      onBack={navigation.goBack}
      footer={<Button label={t`Continue`} onPress={continueToProtection} />}
    >
      <EmptyState
        icon="shield-check-outline"
        title={plural(itemCount, {
          one: '# item found',
          other: '# items found'
        })}
        message={t`This backup is from ${date}. Next, choose how to unlock it on this phone.`}
      />
      {replacesVault && (
        <Banner
          tone="warning"
          title={t`This replaces the locked vault`}
          message={t`Anything that you added or changed after this backup will be gone for good.`}
        />
      )}
    </Screen>
  )
}
