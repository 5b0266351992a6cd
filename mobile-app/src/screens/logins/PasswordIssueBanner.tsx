import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import type { LoginStatus } from '@sixfold/vault-core/passwords/securityReport'
import { Banner } from '../../components/Banner'
import { ISSUE_APPEARANCES } from '../security/issueAppearances'

interface PasswordIssueBannerProps {
  status: LoginStatus
  onChangePassword: () => void
}

/** One banner, for the most urgent issue: a new password fixes all three. */
export function PasswordIssueBanner({
  status: { issues, reuseCount },
  onChangePassword
}: PasswordIssueBannerProps) {
  const { t } = useLingui()
  const kind = issues.find((issue) => issue !== 'noTwoFactor')
  if (!kind) return null

  const titles = {
    breached: t`This password was in a breach`,
    reused: plural(reuseCount, {
      one: '# other login has this password',
      other: '# other logins have this password'
    }),
    weak: t`This password is easy to guess`
  }
  return (
    <Banner
      tone={kind === 'breached' ? 'danger' : 'warning'}
      icon={ISSUE_APPEARANCES[kind].icon}
      title={titles[kind]}
      message={t`Change it on the website, then save the new one here.`}
      action={{ label: t`Change password`, onPress: onChangePassword }}
    />
  )
}
