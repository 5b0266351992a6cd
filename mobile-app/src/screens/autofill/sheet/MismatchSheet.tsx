import { useLingui } from '@lingui/react/macro'
import {
  getRequesterName,
  type Requester
} from '@sixfold/vault-core/autofill/requester'
import { listLoginDomains } from '@sixfold/vault-core/logins/loginUrls'
import {
  getItemTitle,
  type Login,
  type OtpEntry
} from '@sixfold/vault-core/vault/items'
import { useState } from 'react'
import { Card } from '../../../components/Card'
import { ConfirmSheet } from '../../../components/ConfirmSheet'
import { DetailRow } from '../../../components/DetailRow'
import { SwitchRow } from '../../../components/ListRow'

interface MismatchSheetProps {
  item: Login | OtpEntry
  requester: Requester
  /** `shouldLink` asks that the login match this app from now on. */
  onConfirm: (shouldLink: boolean) => void
  onClose: () => void
}

/** The warning before an item goes to a site or an app that it was not saved for. */
export function MismatchSheet({
  item,
  requester,
  onConfirm,
  onClose
}: MismatchSheetProps) {
  const { t } = useLingui()
  const [shouldLink, setShouldLink] = useState(false)
  const title = getItemTitle(item)
  const isLogin = item.type === 'login'
  const domains = isLogin ? [...new Set(listLoginDomains(item))] : []
  const isInsecure = requester.kind === 'site' && !requester.sites[0].isSecure
  const requesterName = getRequesterName(requester) || t`Unknown website or app`
  const canLink =
    isLogin && requester.kind === 'app' && requester.app.fingerprints.length > 0

  return (
    <ConfirmSheet
      isOpen
      isDanger
      title={t`${title} doesn’t match`}
      message={t`A fake website or app can look just like the real one. Go on only if you’re sure who is asking.`}
      confirmLabel={t`Fill anyway`}
      onConfirm={() => onConfirm(shouldLink)}
      onClose={onClose}
    >
      <Card>
        <DetailRow
          label={isInsecure ? t`Asking, and not secure` : t`Asking`}
          value={requesterName}
        />
        {domains.length > 0 && (
          <DetailRow label={t`Saved for`} value={domains.join(', ')} />
        )}
        {canLink && (
          <SwitchRow
            title={t`Always use it in this app`}
            isOn={shouldLink}
            onChange={setShouldLink}
          />
        )}
      </Card>
    </ConfirmSheet>
  )
}
