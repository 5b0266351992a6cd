import { z } from 'zod'
import {
  getLoginFormValues,
  loginFormSchema,
  type LoginFormValues
} from '../logins/loginForm'
import { buildEditedRecord, getStoredContent } from '../vault/itemOperations'
import type { Login, LoginContent } from '../vault/items'
import type { VaultSession } from '../vault/VaultSession'
import { listAppUrls, type AndroidApp } from './androidApp'
import type { Credentials } from './formValues'
import { findMatchingLogins } from './matchItems'
import {
  getRequesterName,
  listRequesterUrls,
  listVerifiedSites,
  type Requester
} from './requester'

export type SavePlan =
  | { action: 'create' }
  | { action: 'update' | 'none'; login: Login }

/** A login from the sheet exists to be filled, so it needs a password. */
export const sheetLoginSchema = z.intersection(
  loginFormSchema,
  z.object({ password: z.string().min(1, 'password_required') })
)

export function getNewLoginValues(
  requester: Requester,
  credentials?: Credentials
): LoginFormValues {
  return {
    ...getLoginFormValues(),
    ...credentials,
    title:
      listVerifiedSites(requester)[0]?.domain ?? getRequesterName(requester),
    urls: listRequesterUrls(requester).map((value) => ({ value }))
  }
}

/** Only a matching login is updated. A form with no user name, as for a password change, needs a single match. */
export function planLoginSave(
  logins: readonly Login[],
  requester: Requester,
  { username, password }: Credentials
): SavePlan {
  const candidates = findMatchingLogins(logins, requester).filter(
    (login) =>
      username === '' || login.username.toLowerCase() === username.toLowerCase()
  )
  const savedLogin = candidates.find((login) => login.password === password)
  if (savedLogin) return { action: 'none', login: savedLogin }

  const [login] = candidates
  const isAmbiguous = username === '' && candidates.length > 1
  return login && !isAmbiguous
    ? { action: 'update', login }
    : { action: 'create' }
}

/** Makes the login match `app` from now on. */
export function linkLoginToApp(
  session: VaultSession,
  loginId: string,
  app: AndroidApp
): Promise<void> {
  return session.commit(() => {
    const { urls } = getStoredContent(session, loginId) as LoginContent
    const record = buildEditedRecord(session, loginId, {
      urls: [...new Set([...urls, ...listAppUrls(app).slice(0, 1)])]
    })
    return { records: record ? [record] : [] }
  })
}
