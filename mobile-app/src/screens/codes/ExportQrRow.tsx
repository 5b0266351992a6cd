import { useLingui } from '@lingui/react/macro'
import { formatOtpUri } from '@sixfold/vault-core/otp/otpUri'
import { getItemTitle, type OtpEntry } from '@sixfold/vault-core/vault/items'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { ListRow } from '../../components/ListRow'
import { QrCode } from '../../components/QrCode'
import { Sheet } from '../../components/Sheet'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useTemporaryFlag } from '../../components/useTemporaryFlag'
import { useIdentityChecks } from '../../stores/identityStore'

const DISPLAY_MS = 120_000

/** The QR code holds the secret, so it always needs an identity check, whatever the settings say. */
export function ExportQrRow({ entry }: { entry: OtpEntry }) {
  const { t } = useLingui()
  const { confirmIdentity } = useIdentityChecks()
  const [isOpen, setIsOpen] = useTemporaryFlag(entry.id, DISPLAY_MS)
  const [showQrCode] = useAsyncAction(async () => {
    setIsOpen(await confirmIdentity(t`Confirm it’s you to show the QR code`))
  })
  const title = getItemTitle(entry)
  const close = () => setIsOpen(false)

  return (
    <>
      <ListRow
        icon="qrcode"
        title={t`Export as QR code`}
        onPress={showQrCode}
      />
      <Sheet
        isOpen={isOpen}
        title={title}
        message={t`Scan this with another authenticator to get the same codes there.`}
        onClose={close}
      >
        {isOpen && (
          <QrCode value={formatOtpUri(entry)} label={t`QR code for ${title}`} />
        )}
        <Banner
          tone="warning"
          message={t`Anyone who scans or photographs this can generate your codes.`}
        />
        <Button variant="secondary" label={t`Done`} onPress={close} />
      </Sheet>
    </>
  )
}
