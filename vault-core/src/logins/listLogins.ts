import {
  isAtRisk,
  type LoginStatus,
  type SecurityReport
} from '../passwords/securityReport'
import type { IssueKind } from '../passwords/securityScore'
import { defineDocument } from '../vault/documents'
import type { Login } from '../vault/items'

export type LoginFilter = 'all' | 'atRisk' | 'withTwoFactor' | IssueKind
export type LoginSortOrder = 'name' | 'newest' | 'oldestPassword'

export const LOGIN_LIST_OPTIONS = defineDocument<{ sortOrder: LoginSortOrder }>(
  'login-list-options',
  { sortOrder: 'name' }
)

export function filterLogins(
  logins: readonly Login[],
  filter: LoginFilter,
  { statusByLoginId }: SecurityReport
): readonly Login[] {
  if (filter === 'all') return logins
  return logins.filter((login) => {
    const status = statusByLoginId.get(login.id)
    return status !== undefined && matchesFilter(status, filter)
  })
}

/** `logins` are in name order, which also breaks ties. */
export function sortLogins(
  logins: readonly Login[],
  order: LoginSortOrder
): readonly Login[] {
  if (order === 'name') return logins
  return logins
    .slice()
    .sort((first, second) =>
      order === 'newest'
        ? second.createdAt - first.createdAt
        : first.passwordChangedAt - second.passwordChangedAt
    )
}

export function groupLoginsByPassword(logins: readonly Login[]): Login[][] {
  const groups = new Map<string, Login[]>()
  for (const login of logins) {
    const group = groups.get(login.password) ?? []
    group.push(login)
    groups.set(login.password, group)
  }
  return [...groups.values()]
}

function matchesFilter(
  status: LoginStatus,
  filter: Exclude<LoginFilter, 'all'>
): boolean {
  if (filter === 'atRisk') return isAtRisk(status)
  if (filter === 'withTwoFactor') return status.hasTwoFactor
  return status.issues.includes(filter)
}
