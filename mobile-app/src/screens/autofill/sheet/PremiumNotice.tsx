import { useLingui } from '@lingui/react/macro'
import { usePremiumStatus } from '../../../stores/premiumStore'
import { NoticeScreen } from './NoticeScreen'

/** The sheet has no billing, so it sends the user to the app. */
export function PremiumNotice() {
  const { t } = useLingui()
  return usePremiumStatus() === 'lapsed' ? (
    <NoticeScreen
      icon="star-four-points-outline"
      title={t`Premium has ended`}
      message={t`What you’ve saved still signs you in. To save new logins and passkeys, renew in Sixfold’s settings.`}
    />
  ) : (
    <NoticeScreen
      icon="star-four-points-outline"
      title={t`This needs Premium`}
      message={t`Premium saves logins and passkeys, and fills them in for you. You can get it in Sixfold’s settings.`}
    />
  )
}
