import { useLingui } from '@lingui/react/macro'
import {
  filterLogins,
  LOGIN_LIST_OPTIONS,
  sortLogins,
  type LoginFilter
} from '@sixfold/vault-core/logins/listLogins'
import type { Login } from '@sixfold/vault-core/vault/items'
import { useMemo, useState } from 'react'
import { CardSegment } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { useSecurityReport } from '../../stores/securityStore'
import { useDocument } from '../../stores/vaultHooks'
import { HomeNotices } from '../home/HomeNotices'
import { VaultList } from '../home/VaultList'
import { LoginFilterBar } from './LoginFilterBar'
import { getLoginBadge, LoginRow } from './LoginRow'

export function LoginList({ logins }: { logins: readonly Login[] }) {
  const { t } = useLingui()
  const report = useSecurityReport()
  const { sortOrder } = useDocument(LOGIN_LIST_OPTIONS)
  const [filter, setFilter] = useState<LoginFilter>('all')
  const sortedLogins = useMemo(
    () => sortLogins(logins, sortOrder),
    [logins, sortOrder]
  )
  const visibleLogins = useMemo(
    () => filterLogins(sortedLogins, filter, report),
    [sortedLogins, filter, report]
  )

  return (
    <>
      <LoginFilterBar report={report} filter={filter} onChange={setFilter} />
      {visibleLogins.length === 0 ? (
        <EmptyState
          icon="filter-outline"
          tone="neutral"
          title={t`No logins here`}
          message={t`None of your logins match this filter. Choose “All” to see them.`}
        />
      ) : (
        <VaultList
          // A new list starts at the top.
          key={`${filter}-${sortOrder}`}
          data={visibleLogins}
          extraData={report}
          ListHeaderComponent={HomeNotices}
          keyExtractor={(login) => login.id}
          renderItem={({ item: login, index }) => (
            <CardSegment
              isFirst={index === 0}
              isLast={index === visibleLogins.length - 1}
            >
              <LoginRow
                login={login}
                badge={getLoginBadge(
                  report.statusByLoginId.get(login.id),
                  filter
                )}
              />
            </CardSegment>
          )}
        />
      )}
    </>
  )
}
