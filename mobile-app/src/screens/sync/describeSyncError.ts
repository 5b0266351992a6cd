import { plural, t } from '@lingui/core/macro'
import { SyncError } from '@sixfold/vault-core/sync/syncError'
import { describeError } from '../../components/reportError'

/** Why a request that the user made has failed, and what to do. */
export function describeSyncError(error: unknown): string {
  if (!(error instanceof SyncError)) return describeError(error)
  switch (error.code) {
    case 'offline':
      return t`You’re offline. Connect to the internet, then try again.`
    case 'timeout':
    case 'unreachable':
      return t`Sixfold Sync didn’t answer. If this Wi-Fi has a sign-in page, open it first, then try again.`
    case 'rate_limited':
      return describeRateLimit(error.details.retryAfterSeconds ?? 60)
    case 'invalid_email':
      return describeFieldError('invalid_email')
    case 'invalid_code':
      return describeWrongCode(error.details.remainingAttemptCount ?? 0)
    case 'code_expired':
      return t`This code has expired. Ask for a new one.`
    case 'sign_in_required':
      return t`Your sign-in has expired. Sign in again to continue.`
    case 'wrong_key':
      return t`This key doesn’t open this account’s vault. If it was replaced, use the newest one.`
    case 'wrong_key_or_account':
      return t`No vault matches this email address and sync key. Check both, and use the newest key.`
    case 'damaged_blob':
      return t`The synced copy is damaged. Open Sync on a phone that has your vault to repair it.`
    case 'newer_format':
      return t`This vault was synced by a newer version. Update Sixfold to open it.`
    default:
      return describeError(error)
  }
}

/** Translates the error codes of the forms' schemas. */
export function describeFieldError(code: string): string {
  if (code === 'invalid_email')
    return t`Enter an email address, like ann@example.com.`
  if (code === 'wrong_length')
    return t`A sync key has 32 letters and digits, in eight groups of four.`
  return t`There’s a typo in this key. Check it group by group.`
}

function describeWrongCode(remainingAttemptCount: number): string {
  if (remainingAttemptCount === 0)
    return t`Too many wrong tries. Ask for a new code.`
  return plural(remainingAttemptCount, {
    one: 'That code isn’t right. You have # try left.',
    other: 'That code isn’t right. You have # tries left.'
  })
}

function describeRateLimit(retryAfterSeconds: number): string {
  const minuteCount = Math.ceil(retryAfterSeconds / 60)
  if (minuteCount <= 60) {
    return plural(minuteCount, {
      one: 'Too many requests. Try again in # minute.',
      other: 'Too many requests. Try again in # minutes.'
    })
  }
  const hourCount = Math.ceil(minuteCount / 60)
  return plural(hourCount, {
    one: 'Too many requests. Try again in # hour.',
    other: 'Too many requests. Try again in # hours.'
  })
}
