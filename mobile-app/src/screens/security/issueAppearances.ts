import type { MessageDescriptor } from '@lingui/core'
import { msg } from '@lingui/core/macro'
import type { IssueKind } from '@sixfold/vault-core/passwords/securityScore'
import type { IconName } from '../../components/Icon'
import type { Tone } from '../../theme'

interface IssueAppearance {
  icon: IconName
  tone: Tone
  label: MessageDescriptor
  /** Why it matters, and the fix. */
  advice: MessageDescriptor
  /** Shown when no login has the issue. */
  emptyMessage: MessageDescriptor
}

export const ISSUE_APPEARANCES: Record<IssueKind, IssueAppearance> = {
  breached: {
    icon: 'shield-alert-outline',
    tone: 'danger',
    label: msg`Breached`,
    advice: msg`These passwords have leaked, so attackers try them first. Change each on its website, then save the new one here.`,
    emptyMessage: msg`The passwords that were checked were not found in the breach list.`
  },
  reused: {
    icon: 'content-duplicate',
    tone: 'warning',
    label: msg`Reused`,
    advice: msg`If one of these sites leaks its password, it opens the others too. Give each its own.`,
    emptyMessage: msg`No two logins share a password.`
  },
  weak: {
    icon: 'lock-open-variant-outline',
    tone: 'warning',
    label: msg`Weak`,
    advice: msg`These passwords are short or predictable. Replace each with a generated one.`,
    emptyMessage: msg`None of your passwords are easy to guess.`
  },
  noTwoFactor: {
    icon: 'timer-lock-outline',
    tone: 'primary',
    label: msg`Without 2FA`,
    advice: msg`A password alone opens these accounts. Turn on two-factor sign-in on each website, then link its code here.`,
    emptyMessage: msg`Every site that offers 2FA has a code or a passkey here.`
  }
}
