import { useCallback } from 'react'
import { reportError } from '../../components/reportError'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useSessionScope } from '../../stores/scopes'
import { getTransferScanStore } from '../../stores/transferScanStore'

/** Starts an import from an `otpauth-migration://` URI that arrived by the ordinary scanner or as a link. */
export function useOpenTransferCode(): (uri: string) => void {
  const navigation = useVaultNavigation()
  const scope = useSessionScope()
  return useCallback(
    (uri) => {
      const { addCode, openPreview } = getTransferScanStore(scope).getState()
      addCode(uri).then((outcome) => {
        if (outcome === 'complete') openPreview()
        else navigation.navigate('ScanTransfer')
      }, reportError)
    },
    [navigation, scope]
  )
}
