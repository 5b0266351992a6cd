import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { Banner } from '../../components/Banner'

export function MissingCodesBanner({ count }: { count: number }) {
  const { t } = useLingui()
  return (
    <Banner
      tone="warning"
      title={plural(count, {
        one: '# QR code of this export is missing',
        other: '# QR codes of this export are missing'
      })}
      message={t`Some accounts are still only in Google Authenticator. Keep that app until you’ve scanned every code.`}
    />
  )
}
