import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { findUnusualSettings } from '@sixfold/vault-core/otp/otpAccount'
import type {
  OtpAccount,
  UnusualSetting
} from '@sixfold/vault-core/otp/otpAccount'
import { Badge } from '../../components/Badge'
import { Card } from '../../components/Card'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { ListRow } from '../../components/ListRow'
import { formatPeriod } from '../codes/otpLabels'

interface UnusualSettingsSheetProps {
  account: OtpAccount
  onConfirm: () => void
  onClose: () => void
}

export function UnusualSettingsSheet({
  account,
  onConfirm,
  onClose
}: UnusualSettingsSheetProps) {
  const { t } = useLingui()
  const name = account.issuer || account.label
  const keyLength = account.secret.length
  const rows: Record<UnusualSetting, { title: string; value: string }> = {
    short_secret: {
      title: t`Short setup key`,
      value: plural(keyLength, { one: '# character', other: '# characters' })
    },
    unusual_digits: { title: t`Digits`, value: String(account.digits) },
    unusual_period: { title: t`Period`, value: formatPeriod(account.period) }
  }

  return (
    <ConfirmSheet
      isOpen
      title={t`Unusual settings`}
      message={t`Few services use these settings. If this came from ${name} itself, its codes will work.`}
      confirmLabel={t`Add anyway`}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <Card>
        {findUnusualSettings(account).map((setting) => (
          <ListRow
            key={setting}
            title={rows[setting].title}
            trailing={<Badge tone="warning" label={rows[setting].value} />}
          />
        ))}
      </Card>
    </ConfirmSheet>
  )
}
