import { useLingui } from '@lingui/react/macro'
import type { LoginFilter } from '@sixfold/vault-core/logins/listLogins'
import type { LoginStatus } from '@sixfold/vault-core/passwords/securityReport'
import type { IssueKind } from '@sixfold/vault-core/passwords/securityScore'
import type { Login } from '@sixfold/vault-core/vault/items'
import { memo } from 'react'
import { Badge } from '../../components/Badge'
import { ItemRow } from '../items/ItemRow'
import { useOpenItem } from '../items/useOpenItem'
import { ISSUE_APPEARANCES } from '../security/issueAppearances'

type LoginBadge = IssueKind | 'twoFactor'

/** What the list is filtered by, otherwise the most urgent password issue, otherwise 2FA. */
export function getLoginBadge(
  status: LoginStatus | undefined,
  filter: LoginFilter
): LoginBadge | undefined {
  if (!status) return undefined
  if (filter === 'withTwoFactor') return 'twoFactor'
  const issues = status.issues.filter((kind) => kind !== 'noTwoFactor')
  const issue = issues.find((kind) => kind === filter) ?? issues[0]
  return issue ?? (status.hasTwoFactor ? 'twoFactor' : undefined)
}

interface LoginRowProps {
  login: Login
  badge?: LoginBadge
}

export const LoginRow = memo(function LoginRow({
  login,
  badge
}: LoginRowProps) {
  const openItem = useOpenItem()
  return (
    <ItemRow
      item={login}
      trailing={badge && <StatusBadge badge={badge} />}
      onPress={() => openItem(login)}
    />
  )
})

function StatusBadge({ badge }: { badge: LoginBadge }) {
  const { t } = useLingui()
  if (badge === 'twoFactor') return <Badge tone="primary" label={t`2FA`} />
  const { label, tone } = ISSUE_APPEARANCES[badge]
  return <Badge tone={tone} label={t(label)} />
}
