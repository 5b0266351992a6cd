import { t } from '@lingui/core/macro'
import {
  createCodeGenerator,
  generateCode,
  getRemainingSeconds,
  getTimeStep
} from '@sixfold/vault-core/otp/generateCode'
import type { OtpEntry } from '@sixfold/vault-core/vault/items'
import { recordCodeUse } from '@sixfold/vault-core/vault/otpOperations'
import { VAULT_SETTINGS } from '@sixfold/vault-core/vault/settings'
import { useMemo } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useServices, useSession } from '../../stores/scopes'
import { useCopySecret } from '../../stores/useCopySecret'
import { useSessionValue } from '../../stores/vaultHooks'
import { useAsyncAction } from '../useAsyncAction'
import { useTemporaryFlag } from '../useTemporaryFlag'
import { useClockValue } from './codeClock'

const EXPIRY_WARNING_SECONDS = 5
const COPIED_NOTICE_MS = 2500
const REVEAL_MS = 30_000

export interface LiveCode {
  /** Null while the code is hidden. */
  code: string | null
  /** Set only in the last seconds of a visible code. */
  nextCode: string | null
  isExpiring: boolean
  isCopied: boolean
  /** Copies behind the reveal guard, and shows a hidden code for a while. */
  copyCode: () => void
}

/** Re-renders twice a period: when the code starts to expire, and when it changes. */
export function useLiveCode(entry: OtpEntry): LiveCode {
  const { crypto, clock } = useServices()
  const session = useSession()
  const copySecret = useCopySecret()
  const isHiddenByDefault = useSessionValue((current) => {
    const settings = current.getDocument(VAULT_SETTINGS)
    return settings.hideCodes || settings.revealNeedsBiometric
  })
  const [isRevealed, setIsRevealed] = useTemporaryFlag(entry.id, REVEAL_MS)
  const [isCopied, setIsCopied] = useTemporaryFlag(entry.id, COPIED_NOTICE_MS)

  const isHotp = entry.otpType === 'hotp'
  const isHidden = isHiddenByDefault && !isRevealed
  const counter = useClockValue((time) =>
    isHotp ? entry.counter : getTimeStep(entry.period, time)
  )
  const isExpiring = useClockValue(
    (time) =>
      !isHotp &&
      getRemainingSeconds(entry.period, time) <=
        Math.min(EXPIRY_WARNING_SECONDS, entry.period / 2)
  )
  const codes = useMemo(() => {
    if (isHidden) return null
    const generateCodeAt = createCodeGenerator(crypto, entry)
    return {
      current: generateCodeAt(counter),
      next: generateCodeAt(counter + 1)
    }
  }, [crypto, entry, counter, isHidden])

  const [copyCode] = useAsyncAction(async () => {
    if (!(await copySecret(() => generateCode(crypto, entry, clock.getTime()))))
      return
    AccessibilityInfo.announceForAccessibility(t`Copied`)
    setIsRevealed(true)
    setIsCopied(true)
    await recordCodeUse(session, entry.id)
  })

  return {
    code: codes?.current ?? null,
    nextCode: isExpiring && codes ? codes.next : null,
    isExpiring,
    isCopied,
    copyCode
  }
}
