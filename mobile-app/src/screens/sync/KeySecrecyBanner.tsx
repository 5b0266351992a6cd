import { useLingui } from '@lingui/react/macro'
import { Banner } from '../../components/Banner'

export function KeySecrecyBanner() {
  const { t } = useLingui()
  return (
    <Banner
      tone="warning"
      icon="shield-key-outline"
      message={t`This key and your email address open your whole vault, even without access to your mailbox. Never share it.`}
    />
  )
}
