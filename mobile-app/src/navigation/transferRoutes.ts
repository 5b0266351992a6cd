import { BackupScreen } from '../screens/backup/BackupScreen'
import { CreateBackupScreen } from '../screens/backup/CreateBackupScreen'
import { RestoreBackupScreen } from '../screens/backup/RestoreBackupScreen'
import { ExportScreen } from '../screens/export/ExportScreen'
import { ImportFileScreen } from '../screens/import/ImportFileScreen'
import { ImportScreen } from '../screens/import/ImportScreen'
import { ScanTransferScreen } from '../screens/import/ScanTransferScreen'
import { blockInTravelMode } from '../screens/travel/blockInTravelMode'
import type { RouteComponents } from './routeComponents'

export type TransferRouteParams = {
  Import: undefined
  ScanTransfer: undefined
  ImportFile: undefined
  Backup: undefined
  CreateBackup: undefined
  RestoreBackup: undefined
  Export: undefined
}

export const transferRoutes: RouteComponents<TransferRouteParams> = {
  Import: ImportScreen,
  ScanTransfer: ScanTransferScreen,
  ImportFile: ImportFileScreen,
  Backup: blockInTravelMode(BackupScreen),
  CreateBackup: blockInTravelMode(CreateBackupScreen),
  RestoreBackup: RestoreBackupScreen,
  Export: blockInTravelMode(ExportScreen)
}
