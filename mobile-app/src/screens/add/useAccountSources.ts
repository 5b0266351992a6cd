import { useLingui } from '@lingui/react/macro'
import { isMigrationUri } from '@sixfold/vault-core/importers/authenticators/googleMigrationSchema'
import type { OtpAccount } from '@sixfold/vault-core/otp/otpAccount'
import { useState } from 'react'
import { useAsyncAction } from '../../components/useAsyncAction'
import { getLinkStore } from '../../stores/linkStore'
import { useSessionScope } from '../../stores/scopes'
import { useOpenTransferCode } from '../import/useOpenTransferCode'
import { readAccountUri, type UriSource } from './readAccountUri'
import { runSystemPicker } from '../../stores/systemPicker'

/** Reads an account from scanned text, a photo or the clipboard. `errorMessage` explains the latest failure. */
export function useAccountSources(onAccount: (account: OtpAccount) => void) {
  const { t } = useLingui()
  const { app, services, session } = useSessionScope()
  const openTransferCode = useOpenTransferCode()
  const [errorMessage, setErrorMessage] = useState<string | null>(null)

  function showError(message: string) {
    services.haptics.play('error')
    setErrorMessage(message)
  }

  function readText(text: string, source: UriSource) {
    if (isMigrationUri(text)) return openTransferCode(text)
    const result = readAccountUri(text, source)
    if (result.status === 'invalid') return showError(result.message)
    setErrorMessage(null)
    onAccount(result.account)
  }

  const [scanPhoto, isScanningPhoto] = useAsyncAction(async () => {
    const result = await runSystemPicker(() => services.qrScanner.scanPhoto())
    if (result.status === 'noCode')
      showError(
        t`There’s no readable QR code in that photo. Try a sharper one, or a screenshot.`
      )
    if (result.status !== 'success') return
    // The picker can outlast the auto-lock. The code then waits for the unlock, as an opened link does.
    if (session.isLocked)
      getLinkStore(app).setState({ pendingUrl: result.text })
    else readText(result.text, 'qrCode')
  })

  const [pasteLink] = useAsyncAction(async () => {
    const text = await services.clipboard.readText()
    if (text.trim() === '')
      showError(t`The clipboard is empty. Copy the website’s setup link first.`)
    else readText(text, 'link')
  })

  return { errorMessage, readText, scanPhoto, isScanningPhoto, pasteLink }
}
