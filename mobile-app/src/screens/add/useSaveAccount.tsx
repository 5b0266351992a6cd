import { CommonActions } from '@react-navigation/native'
import { findUnusualSettings } from '@sixfold/vault-core/otp/otpAccount'
import type { OtpAccount } from '@sixfold/vault-core/otp/otpAccount'
import { createOtpItem } from '@sixfold/vault-core/vault/itemContent'
import { addItem } from '@sixfold/vault-core/vault/itemOperations'
import type { OtpEntry } from '@sixfold/vault-core/vault/items'
import { findDuplicateOtpEntry } from '@sixfold/vault-core/vault/otpOperations'
import { useState } from 'react'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useSessionScope } from '../../stores/scopes'
import type { AddedCodeParams, AddFlowParams } from './addFlow'
import { DuplicateSheet } from './DuplicateSheet'
import { UnusualSettingsSheet } from './UnusualSettingsSheet'

type Prompt =
  | { kind: 'unusual'; account: OtpAccount }
  | { kind: 'duplicate'; account: OtpAccount; duplicate: OtpEntry }

/** Confirms unusual settings, then a duplicate, saves, and shows the live code. Render `promptSheet` in the screen. */
export function useSaveAccount(
  { callerRouteKey }: AddFlowParams,
  onBeforeLeave?: () => void
) {
  const navigation = useVaultNavigation()
  const { services, session } = useSessionScope()
  const [prompt, setPrompt] = useState<Prompt | null>(null)
  const closePrompt = () => setPrompt(null)

  function finishFlow(addedOtpEntryId: string) {
    onBeforeLeave?.()
    if (!callerRouteKey) return
    const params = { addedOtpEntryId } satisfies AddedCodeParams
    navigation.dispatch({
      ...CommonActions.setParams(params),
      source: callerRouteKey
    })
  }

  const [saveAccount, isSaving] = useAsyncAction(
    async (account: OtpAccount) => {
      closePrompt()
      const createdAt = services.clock.getTime()
      const id = await addItem(session, createOtpItem(account, { createdAt }))
      services.haptics.play('success')
      finishFlow(id)
      navigation.replace('CodeAdded', { id })
    }
  )

  function skipAccount(duplicate: OtpEntry) {
    closePrompt()
    finishFlow(duplicate.id)
    navigation.goBack()
  }

  function saveUnlessDuplicate(account: OtpAccount) {
    const duplicate = findDuplicateOtpEntry(session, account)
    if (duplicate) setPrompt({ kind: 'duplicate', account, duplicate })
    else saveAccount(account)
  }

  function requestSave(account: OtpAccount) {
    if (findUnusualSettings(account).length > 0)
      setPrompt({ kind: 'unusual', account })
    else saveUnlessDuplicate(account)
  }

  const promptSheet = (
    <>
      {prompt?.kind === 'unusual' && (
        <UnusualSettingsSheet
          account={prompt.account}
          onConfirm={() => saveUnlessDuplicate(prompt.account)}
          onClose={closePrompt}
        />
      )}
      {prompt?.kind === 'duplicate' && (
        <DuplicateSheet
          duplicate={prompt.duplicate}
          onKeepBoth={() => saveAccount(prompt.account)}
          onSkip={() => skipAccount(prompt.duplicate)}
          onClose={closePrompt}
        />
      )}
    </>
  )

  return { requestSave, isSaving, isPrompting: prompt !== null, promptSheet }
}
