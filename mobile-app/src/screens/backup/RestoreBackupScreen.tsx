import type { Backup } from '@sixfold/vault-core/backup/backupFile'
import { useState } from 'react'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useChooseFile, usePickedFile } from '../import/usePickedFile'
import { TravelBlockScreen } from '../travel/blockInTravelMode'
import { useIsTravelModeOn } from '../travel/useTravelMode'
import { OpenBackup } from './OpenBackup'
import { RestorePreview } from './RestorePreview'

/** Restores into the open vault. */
export function RestoreBackupScreen() {
  const navigation = useVaultNavigation()
  const file = usePickedFile()
  const [chooseFile] = useChooseFile('restore')
  const [backup, setBackup] = useState<Backup | null>(null)
  const isTravelling = useIsTravelModeOn()

  // Not blocked at the route, because `usePickedFile` must discard the file on leaving.
  if (isTravelling) return <TravelBlockScreen />
  if (backup) return <RestorePreview file={file} backup={backup} />
  return (
    <OpenBackup
      file={file}
      onOpen={setBackup}
      onChooseFile={chooseFile}
      onBack={navigation.goBack}
    />
  )
}
