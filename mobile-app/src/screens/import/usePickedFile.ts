import { StackActions } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useAppStore } from '../../stores/defineStore'
import {
  discardPickedFile,
  getPickedFileStore,
  openPickedFile,
  pickFile,
  type PickedFile,
  type PickPurpose
} from '../../stores/pickedFileStore'
import { useSessionScope } from '../../stores/scopes'

/** A new file replaces the scanner that produced it, or the screen of the previous file. */
const REPLACED_ROUTES = ['ScanTransfer', 'ImportFile', 'RestoreBackup']

export function useChooseFile(purpose: PickPurpose) {
  const scope = useSessionScope()
  return useAsyncAction(async () => {
    const file = await pickFile(scope.services.files)
    if (file) openPickedFile(scope, file, purpose)
  })
}

/** Runs on the home screen, which stays mounted under every other and is the first after an unlock. */
export function useOpenPickedFile(): void {
  const navigation = useVaultNavigation()
  const scope = useSessionScope()
  const pending = useAppStore(getPickedFileStore, (state) => state.pending)

  useEffect(() => {
    if (!pending || scope.session.isLocked) return
    if (pending.vaultId !== scope.session.getHeader().id)
      return discardPickedFile(scope, pending.file)
    const { name: topRouteName } = navigation.getState().routes.at(-1)!
    if (REPLACED_ROUTES.includes(topRouteName))
      navigation.dispatch(StackActions.pop())
    navigation.push(
      pending.purpose === 'import' ? 'ImportFile' : 'RestoreBackup'
    )
  }, [navigation, pending, scope])
}

/** The file that this screen was opened for. Leaving the screen discards it, and a lock does not. */
export function usePickedFile(): PickedFile {
  const navigation = useVaultNavigation()
  const scope = useSessionScope()
  const [file] = useState(
    () =>
      getPickedFileStore(scope.app).getState().pending?.file ?? {
        name: null,
        bytes: new Uint8Array()
      }
  )
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        discardPickedFile(scope, file)
      ),
    [navigation, scope, file]
  )
  return file
}
