import type { IssueKind } from '@sixfold/vault-core/passwords/securityScore'
import type { AddedCodeParams } from '../screens/add/addFlow'
import { GeneratorScreen } from '../screens/generator/GeneratorScreen'
import { LoginDetailScreen } from '../screens/logins/LoginDetailScreen'
import { LoginFormScreen } from '../screens/logins/LoginFormScreen'
import { PasswordHistoryScreen } from '../screens/logins/PasswordHistoryScreen'
import { SecurityCentreScreen } from '../screens/security/SecurityCentreScreen'
import { SecurityIssuesScreen } from '../screens/security/SecurityIssuesScreen'
import type { RouteComponents } from './routeComponents'

export type LoginRouteParams = {
  LoginDetail: { id: string }
  /** Without `id`, it adds a login. */
  LoginForm: ({ id?: string } & AddedCodeParams) | undefined
  PasswordHistory: { id: string }
  /** "Use" returns to the form that opened it, or else starts a new login. */
  Generator: { isOpenedFromForm?: boolean } | undefined
  SecurityCentre: undefined
  SecurityIssues: { kind: IssueKind }
}

export const loginRoutes: RouteComponents<LoginRouteParams> = {
  LoginDetail: LoginDetailScreen,
  LoginForm: LoginFormScreen,
  PasswordHistory: PasswordHistoryScreen,
  Generator: GeneratorScreen,
  SecurityCentre: SecurityCentreScreen,
  SecurityIssues: SecurityIssuesScreen
}
